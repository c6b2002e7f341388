"""The Ginnel API server."""
