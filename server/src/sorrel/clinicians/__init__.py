"""Management of clinician accounts by an operator."""
