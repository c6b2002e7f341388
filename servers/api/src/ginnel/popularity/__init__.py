"""Trending, popular and hidden-gem rankings."""
