"""Extra education pages, looked up by ICD-10 code."""
