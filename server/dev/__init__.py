"""Development tooling. Nothing under src/ imports it."""
