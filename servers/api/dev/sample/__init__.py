"""Invented pubs on invented streets, around the real centres of a few cities."""
