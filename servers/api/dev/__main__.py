"""The development entry point: `python -m dev serve`."""

import signal

if __name__ == "__main__":
    # The imports take seconds, and Python's own SIGINT handler would print a traceback.
    signal.signal(signal.SIGINT, signal.SIG_DFL)

    from dev.cli import cli

    cli()
