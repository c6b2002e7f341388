"""Typo-tolerant search for pubs, places and postcode districts."""
