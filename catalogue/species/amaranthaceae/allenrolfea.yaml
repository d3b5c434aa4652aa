species:
  - id: 4
    latin: Allenrolfea occidentalis
    name: Iodine bush
    other_names: [Iodinebush, Bush pickleweed]
    states: AZ CA ID NM NV OR TX UT
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [1, 6], spread: 1.3}
    leaf: {type: [jointed, leafless], arrangement: alternate, color: blue-green, details: fleshy}
    flower: {color: [yellow-green, green, yellow]}
    fruit: {type: nutlets, color: [brown, red-brown], size_in: 0.04, cluster: spike}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A dark, seemingly leafless bush on white salt flats, with juicy twigs jointed like strings of tiny beads.
      description: This succulent is often the last shrub standing before a desert basin turns to bare salt. Blowing sand and silt gather around its woody base, so old plants sit on hummocks. From a distance a stand looks almost black.
      size: Usually 1 to 4 ft tall, sometimes 6 ft, and wider than high.
      leaves: Reduced to minute fleshy triangles that clasp the stem, one at each joint, and are easily overlooked.
      flowers: Tiny, greenish and without petals, sunk in spirals in fleshy spikes up to 1 in long from midsummer into fall.
      fruit: A minute sac holding one red-brown seed, hidden in the drying spike.
      bark: Gray-brown and rough on the knobby lower stems.
      twigs: Blue-green, succulent and about ⅛ in thick, branching alternately. Those of the low, soft pickleweeds nearby branch in pairs.
      habitat: Edges of dry lakes, salt marshes and alkali sinks where briny groundwater lies near the surface.
    similar:
      Sarcobatus vermiculatus: Has distinct finger-shaped leaves on woody, spine-tipped twigs.
