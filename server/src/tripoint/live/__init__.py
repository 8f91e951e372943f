"""Change notification between processes, the response cache and the /live WebSocket."""
