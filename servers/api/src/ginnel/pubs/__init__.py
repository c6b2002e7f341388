"""Pubs and places from OpenStreetMap, combined with users' reports."""
