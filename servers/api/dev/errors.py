class StartupError(Exception):
    """The development server cannot start. The message is one line that names the setting."""
