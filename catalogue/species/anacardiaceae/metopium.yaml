species:
  - id: 15
    latin: Metopium toxiferum
    name: Poisonwood
    other_names: [Florida poisontree, Hog gum]
    states: FL
    frequency: common
    caution:
      touch: Every part can cause a severe, blistering rash, and so can rain dripping from the leaves or smoke from the wood.
      poison: The fruit and sap are poisonous to people.
    plant: {habit: [tree, shrub], form: spreading, height_ft: [10, 50], spread: 0.9}
    leaf: {type: [pinnate, trifoliate], arrangement: alternate, persistence: evergreen, length_in: [6, 12], leaflets: [3, 7], leaflet_in: 3, outline: [ovate, triangle], ratio: 1.5, margin: [entire, wavy], tip: [round, acute, notched], base: round, color: dark, underside: green, details: [glossy, drooping]}
    flower: {color: [yellow-green, cream]}
    fruit: {type: berry, color: [orange, yellow], size_in: 0.5, ratio: 1.4, cluster: panicle, posture: hanging}
    bark: {type: mottled, color: red-brown, inner: orange, twig: brown}
    account:
      look_for: Flaky orange-patched bark stained with tarry black sap, and drooping glossy leaflets spotted with black.
      description: Learn this tree before walking in the Keys or the Everglades, where it lines many trails. It stays shrubby in burned pinelands and reaches the canopy in hammocks. White-crowned pigeons depend on its fruit.
      size: From 10 to 40 ft tall, occasionally 50 ft, with a short trunk and stout limbs.
      leaves: Alternate, 6 to 12 in long, usually with 5 leathery, rounded-triangular leaflets, sometimes 3 or 7, each thinly edged in yellow.
      flowers: Small and yellowish green, in long open sprays in spring.
      fruit: Oval, dull orange and ½ in long, dangling in loose clusters from late summer.
      bark: Reddish brown to gray, shedding thin plates over an orange layer.
      twigs: Stout and brown with orange dots, leafy toward the ends.
      habitat: Pine rocklands, hammocks and coastal thickets from Martin County through the Keys.
    similar:
      Bursera simaruba: Its coppery bark peels in papery curls and has no black stains.
      Piscidia piscipula: Has 5 to 9 dull, oblong leaflets that are gray beneath, and four-winged pods.
