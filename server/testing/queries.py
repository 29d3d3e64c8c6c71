def list_writes(captured_queries):
    return [query["sql"] for query in captured_queries if query["sql"].startswith(("INSERT", "UPDATE", "DELETE"))]
