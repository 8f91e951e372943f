"""Parsers of the dispatch feeds and traffic camera lists."""
