def test_states_are_listed_alphabetically_with_their_zones(analyst_client):
    states = analyst_client.get("/zones/states").json()["items"]

    assert len(states) == 36
    assert states == sorted(states, key=lambda state: state["name"])
    assert {"name": "Sikkim", "zone": "NorthEast"} in states
