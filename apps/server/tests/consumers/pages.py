def list_all_consumers(client, **params):
    """Return the items of every page of GET /consumers."""
    items = []
    while True:
        page = client.get("/consumers", params=params).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]


def list_names(client, **params):
    return [item["name"] for item in list_all_consumers(client, **params)]
