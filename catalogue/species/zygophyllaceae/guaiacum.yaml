shared:
  leaf: {type: pinnate, arrangement: opposite, persistence: evergreen, margin: entire, base: oblique, color: dark, underside: green}
species:
  - id: 1015
    latin: Guaiacum angustifolium
    name: Guayacan
    other_names: [Texas lignum-vitae, Soapbush]
    synonyms: [Porlieria angustifolia]
    states: TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 20], spread: 0.9, details: crooked}
    leaf: {length_in: [0.6, 2], outline: [linear, oblong], ratio: 5, tip: [acute, round], veins: faint, leaflets: [8, 16], leaflet_in: 0.5, details: [glossy, clustered]}
    flower: {color: [purple, lavender, blue], type: open, size_in: 0.75, petals: 5, eye: yellow, cluster: axil}
    fruit: {type: capsule, color: [brown, yellow, green], size_in: 0.6, ratio: 0.9, parts: 2, seed_color: red, details: beaked}
    bark: {type: scaly, color: gray, twig: light-gray}
    account:
      look_for: Tiny, dark, feathery leaves that seem to sprout straight from thick, knobby, thornless branches.
      description: A slow-growing evergreen of the South Texas brush, with extremely hard, heavy wood. Its stubby limbs look wrapped in foliage. The leaflets fold together at night and in the heat of the day, making the crown look thinner.
      size: Usually a shrub of 4 to 10 ft, occasionally a gnarled tree of 20 ft.
      leaves: Opposite or crowded on spurs, up to 2 in long, with 4 to 8 pairs of narrow, leathery leaflets about ½ in long.
      flowers: Violet, fragrant and about ¾ in wide, with five petals and ten yellow-tipped stamens, in spring or after rain.
      fruit: A flattened, heart-shaped capsule that splits to show seeds in shiny scarlet coats.
      bark: Gray to blackish, broken into rough scales.
      twigs: Stout, pale and stiff, studded with short spurs.
      habitat: Thorn scrub and dry limestone hills from the lower Rio Grande to Big Bend.
    similar:
      Vachellia rigidula: Armed with paired straight spines, and has broader leaflets and slender pods.
  - id: 1016
    latin: Guaiacum sanctum
    name: Lignum vitae
    other_names: [Holywood, Roughbark lignumvitae]
    states: FL
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: round, height_ft: [8, 30], spread: 1.1, density: dense, details: crooked}
    leaf: {length_in: [2, 4], outline: [oblong, elliptic, obovate], ratio: 2.2, tip: [round, acute], leaflets: [6, 10], leaflet_in: 1, details: glossy}
    flower: {color: [blue, purple], type: open, size_in: 0.85, petals: 5, eye: yellow, cluster: umbel, count: 4}
    fruit: {type: capsule, also: fleshy, color: [yellow, orange], size_in: 0.65, ratio: 1.1, parts: 5, seed_color: red, details: [ribbed, beaked]}
    bark: {type: scaly, color: light-gray, twig: light-gray}
    account:
      look_for: A squat, pale-barked tree of the Keys with paired glossy leaflets and true blue flowers.
      description: This very slow-growing tree has resinous wood so dense that it sinks, once prized for ship bearings. Cutting and clearing left few wild stands in Florida; the best known is on Lignumvitae Key. It is also planted in gardens.
      size: From 8 to 30 ft tall, with a short, crooked trunk and a broad crown.
      leaves: Opposite, evergreen and 2 to 4 in long, with 3 to 5 pairs of lopsided leaflets, each about 1 in long and tipped with a tiny point.
      flowers: Five-petaled and nearly 1 in wide, clustered at the twig ends mainly in March and April.
      fruit: A five-angled, orange-yellow capsule about ⅔ in long, opening on black seeds wrapped in red.
      bark: Chalky gray, roughening into small scales.
      twigs: Light gray, repeatedly forked and swollen at the joints.
      habitat: Tropical hardwood hammocks on limestone in the Florida Keys.
    similar:
      Swietenia mahagoni: Leaves are alternate with long-pointed leaflets, and the fruit is a large woody capsule.
      Pithecellobium keyense: Has alternate leaves of four rounded leaflets, and coiled pods.
