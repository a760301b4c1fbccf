"""Fixed-window limits, counted in PostgreSQL so that all processes share them."""
