# Shown in Settings. Raise it whenever changed content ships.
version: '2027.1'
# Ids of species that have left the guide. Users' sightings still hold them, so none is used again.
retired_ids: []
