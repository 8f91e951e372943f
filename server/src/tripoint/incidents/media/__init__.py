"""Audio clips and photos: validation, files, signed URLs and their routes."""
