"""Quiz and feature reports that signed-in users submit."""
