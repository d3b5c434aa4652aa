species:
  - id: 31
    latin: Annona glabra
    name: Pond apple
    other_names: [Alligator apple]
    states: FL
    frequency: common
    caution:
      poison: The seeds are poisonous.
    plant: {habit: [tree, shrub], form: spreading, height_ft: [10, 50], spread: 0.9, details: [buttressed, crooked]}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [2, 6], outline: [elliptic, ovate, oblong], ratio: 2, margin: entire, tip: [acute, taper], base: round, veins: looping, stalk: 0.15, color: green, underside: green, scent: faint, details: glossy}
    flower: {color: [cream, yellow, white], type: cup, size_in: 1, petals: 6, eye: red, posture: hanging}
    fruit: {type: berry, color: [yellow, green], size_in: 4, ratio: 1.25, posture: hanging}
    bark: {type: furrowed, color: gray-brown, twig: brown, relief: fine}
    account:
      look_for: A swollen-based swamp tree with glossy, upfolded leaves and fruit like a large green apple.
      description: A gnarled tree that stands for months in water, its low limbs loaded with orchids and air plants. A forest of it once lined the south shore of Lake Okeechobee.
      size: From 10 to 50 ft tall, often with several trunks from one flared base.
      leaves: Alternate, leathery and oval, 2 to 6 in long, thinning or briefly falling in late winter.
      flowers: Nodding, cream and 1 in wide, with six thick petals marked red inside, mostly in spring.
      fruit: Smooth, egg- or heart-shaped and 2 to 5 in long, yellowing in late summer and floating when it falls.
      bark: Gray to reddish brown, with shallow, narrow fissures.
      twigs: Hairless and a little zigzag, aging from yellow-green to brown.
      habitat: Cypress sloughs, pond margins and canal banks in South Florida.
    similar:
      Ficus aurea: Has milky sap, a long pointed end bud and pea-sized figs.
      Persea palustris: Leaves are narrower and rusty-haired beneath, with small dark blue fruit.
