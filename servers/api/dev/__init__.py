"""The development server, with its stand-ins and sample data. Production never imports it."""
