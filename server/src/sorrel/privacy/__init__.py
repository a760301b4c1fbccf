"""Export and deletion of everything that the server holds about a patient."""
