"""The OpenStreetMap importer behind `ginnel import-osm`."""
