"""The record of what clinicians did."""
