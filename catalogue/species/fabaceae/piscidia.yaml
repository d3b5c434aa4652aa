species:
  - id: 383
    latin: Piscidia piscipula
    name: Jamaica dogwood
    other_names: [Florida fishpoison tree, Fishfuddle]
    synonyms: [Piscidia erythrina]
    states: FL
    frequency: common
    caution:
      poison: The bark, roots and leaves contain rotenone and related poisons.
    plant: {habit: [tree, shrub], form: irregular, height_ft: [25, 65], spread: 0.8}
    leaf: {type: pinnate, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [4, 10], outline: [elliptic, obovate, ovate], ratio: 1.8, margin: [entire, wavy], tip: [acute, round], base: round, veins: straight, leaflets: [5, 11], leaflet_in: 3, color: dark, underside: [pale, hairy]}
    flower: {color: [white, pink, lavender], type: pea, size_in: 0.55, cluster: panicle, details: bare-twig}
    fruit: {type: winged, also: pod, color: [tan, yellow-green, brown], size_in: 3, ratio: 2.2, parts: 4, cluster: panicle, posture: hanging}
    bark: {type: mottled, color: gray, twig: gray-brown}
    account:
      look_for: A coastal tree with dull, gray-backed leaflets and pods that carry four ruffled, papery wings.
      description: A legume and no dogwood, this is one of the commonest canopy trees of the Keys. It drops its leaves in late winter and flowers while bare. Caribbean peoples once used it to stun fish, and its durable wood went into boats.
      size: Usually 25 to 40 ft tall, at most 65 ft, with stout, crooked limbs. Some plants stay shrubby.
      leaves: Alternate and 4 to 10 in long, with 5 to 11 leathery oval leaflets, finely hairy beneath.
      flowers: White tinged with pink or lavender, pealike, in crowded clusters from April to June.
      fruit: A light brown pod 2 to 4 in long, its wings much wider than its body.
      bark: Thin and gray, blotched with olive and shedding small scales.
      twigs: Thick, with pale pores and rusty down when new.
      habitat: Coastal hammocks and shell mounds of southern Florida.
    similar:
      Metopium toxiferum: Poisonwood has glossy, often black-spotted leaflets, black sap stains on its bark and orange berries. Do not touch it.
      Bursera simaruba: Bark is coppery and peeling, and the leaflets are lopsided.
