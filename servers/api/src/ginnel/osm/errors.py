class OsmImportError(Exception):
    """An import was refused or failed, and changed nothing. The message is for the operator."""
