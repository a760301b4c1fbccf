"""One encrypted archive per patient, which the server stores but cannot read."""
