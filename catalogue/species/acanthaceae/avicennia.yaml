species:
  - id: 1
    latin: Avicennia germinans
    name: Black mangrove
    synonyms: [Avicennia nitida]
    states: FL LA MS TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [4, 60], spread: 0.9, density: dense}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [2, 5], outline: [elliptic, oblong, lance, obovate], ratio: 2.8, margin: entire, tip: [acute, round], base: wedge, stalk: 0.15, color: dark, underside: [pale, white-felt, hairy]}
    flower: {color: [white, cream], type: open, size_in: 0.45, cluster: spike, petals: 4, eye: yellow}
    fruit: {type: capsule, also: [pod, fleshy], color: [green, yellow-green], size_in: 1.25, ratio: 1.5, parts: 2, details: [lopsided, beaked, closed]}
    bark: {type: scaly, color: dark-brown, inner: orange, twig: gray}
    account:
      look_for: Hundreds of pencil-like roots poking up from tidal mud below paired, salt-crusted leaves.
      description: The hardiest of our mangroves, a tree in South Florida but a bush along the northern Gulf, where freezes cut it back. Its upright breathing roots carry air down into the mud.
      size: Reaches 60 ft in the Everglades; often just 4 to 10 ft in Louisiana and Texas.
      leaves: Opposite, leathery and narrowly oval, 2 to 5 in long, gray-white beneath and often sparkling with salt above.
      flowers: White with a yellowish throat, four-lobed and nearly ½ in wide, in short spikes mainly in early summer.
      fruit: A flattened, downy, pale green teardrop 1 to 2 in long that floats away and sprouts.
      bark: Dark brown to blackish, breaking into small flat scales.
      twigs: Gray, slightly squared and ringed at the swollen joints.
      habitat: Tidal flats, lagoons and salt marshes, usually just landward of red mangrove.
    similar:
      Rhizophora mangle: Stands on arching prop roots, and its broader leaves are green beneath.
      Laguncularia racemosa: Leaves are rounded at both ends and the same yellow-green on both sides.
