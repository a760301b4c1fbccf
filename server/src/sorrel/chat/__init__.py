"""Messages between patients and clinicians, and the queue of threads."""
