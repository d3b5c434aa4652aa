species:
  - id: 594
    latin: Tilia americana
    name: American basswood
    other_names: [Basswood, American linden, White basswood, Carolina basswood, Bee tree]
    synonyms: [Tilia heterophylla, Tilia caroliniana, Tilia floridana, Tilia glabra, Tilia neglecta]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [50, 120], spread: 0.6, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [3, 8], outline: [heart, ovate, round], ratio: 1.2, margin: [toothed, coarse], tip: [taper, acute], base: heart, veins: palmate, stalk: 0.4, color: green, underside: [green, pale, white-felt, hairy], autumn: yellow}
    flower: {color: [cream, yellow, white], type: star, size_in: 0.55, cluster: umbel, petals: 5, count: 9, posture: hanging}
    fruit: {type: nutlets, also: [nut, winged], color: [tan, gray, brown, green], size_in: 0.3, cluster: umbel, count: 5, posture: hanging, details: [bracts, stalked, hairy]}
    bark: {type: furrowed, color: gray, twig: red}
    account:
      look_for: Large, lopsided heart-shaped leaves, and flowers or hard little nuts hanging from the middle of a leafy strap.
      description: A tall, straight tree of rich woods, often ringed by sprouts or standing as a clump of trunks. In bloom it hums so loudly with bees that it can be found by ear. Southern and Appalachian trees with white or downy leaf undersides were long treated as separate species. The soft wood is a favorite of carvers.
      size: Usually 50 to 80 ft tall, up to 120 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, 3 to 8 in long and almost as wide, sharply toothed, with an abrupt point.
      flowers: Creamy, very fragrant and about ½ in wide, in drooping clusters from late May to July.
      fruit: Round, gray-felted and pea-sized. The whole cluster spins down on its 4 in wing in fall or winter.
      bark: Smooth and gray in youth, then cut into long, narrow, flat ridges, often drilled by sapsuckers.
      twigs: Zigzag and red or green, with plump, lopsided buds that show two or three scales.
      habitat: Moist slopes, coves, ravines and stream terraces, commonly with sugar maple.
    similar:
      Morus rubra: Leaves are rough, even at the base and sometimes lobed, with milky sap.
      Cercis canadensis: Its heart-shaped leaves have no teeth.
      Catalpa speciosa: Leaves are untoothed and grow in pairs or threes.
