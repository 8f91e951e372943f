"""Radio calls from the operator's receivers: upload, transcription and attachment."""
