species:
  - id: 617
    latin: Ximenia americana
    name: Tallowwood
    other_names: [Hog plum, Tallow wood]
    states: FL
    frequency: occasional
    caution:
      poison: The leaves and seeds contain cyanide compounds.
    plant: {habit: [shrub, tree], form: open, height_ft: [4, 25], spread: 1.1, thorns: always, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [1, 3], outline: [elliptic, oblong, obovate], ratio: 2.1, margin: entire, tip: [round, notched], base: wedge, veins: faint, stalk: 0.1, color: yellow-green, underside: green, scent: faint, details: clustered}
    flower: {color: [cream, white, yellow], type: star, size_in: 0.4, cluster: axil, petals: 4}
    fruit: {type: berry, color: [yellow, orange], size_in: 1.1, ratio: 1.15}
    bark: {type: scaly, color: red-brown, twig: gray-brown, relief: fine}
    account:
      look_for: Yellowish leaves and lemon-yellow, plumlike fruit on long, crooked, thorny branches.
      description: A sprawling plant of tropical shores around the world that steals part of its living from the roots of its neighbors. In Florida's dry scrub it stays a low bush, while in hammocks it clambers upward into a thin tree.
      size: Often 4 to 8 ft tall, reaching 25 ft in shade.
      leaves: Alternate or bunched on spurs, 1 to 3 in long, slightly fleshy and often folded, with a tiny point or notch at the rounded end.
      flowers: Fragrant and cream-colored, under ½ in wide, with four curled-back petals that are thickly furred inside, from spring to fall.
      fruit: Smooth, oval and about 1 in long, with one large pale stone.
      bark: Reddish brown to gray, finely cracked.
      twigs: Zigzag, with a straight, sharp thorn at most leaves.
      habitat: Scrub, dry pinelands and coastal hammocks through the peninsula and Keys.
    similar:
      Sideroxylon tenax: Its leaves are silky and coppery beneath, and its berries are black.
      Sideroxylon celastrinum: Has smaller leaves, milky sap and little blue-black fruit.
