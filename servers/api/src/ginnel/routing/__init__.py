"""Walking routes and distances from Valhalla, with straight-line estimates as the fallback."""
