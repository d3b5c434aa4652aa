species:
  - id: 716
    latin: Drypetes lateriflora
    name: Guiana plum
    states: FL
    frequency: scarce
    plant: {habit: [tree, shrub], form: oval, height_ft: [12, 30], spread: 0.65}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 4.5], outline: [elliptic, lance, ovate], ratio: 2.5, margin: entire, tip: [taper, acute], base: oblique, veins: looping, stalk: 0.08, color: dark, underside: green, details: glossy}
    flower: {color: [green, yellow-green]}
    fruit: {type: berry, color: [red, orange, brown], size_in: 0.4, cluster: axil, details: hairy}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: Flat sprays of shiny, abruptly pointed leaves, with small velvety red fruits sitting along the twigs.
      description: A quiet understory tree of mature tropical hammocks, listed as threatened in Florida. It is one of the few plants on which the Florida white butterfly lays its eggs, so those butterflies drifting through the shade hint that it is near.
      size: From 12 to 30 ft tall, with a trunk rarely over 6 in thick.
      leaves: Alternate, thinly leathery and 2 to 4½ in long, finely net-veined and a little uneven at the base.
      flowers: Minute and greenish, without petals, in tufts on older twigs in winter and early spring.
      fruit: Round, downy and under ½ in wide, with one stone, ripening in late spring and summer.
      bark: Smooth and pale gray to light brown.
      twigs: Slender and ashy, with clear sap.
      habitat: Shaded hammocks on limestone, along the southeastern coast and in the Keys.
    similar:
      Nectandra coriacea: Leaves are aromatic and even at the base, and the dark fruit sits in a cup.
      Gymnanthes lucida: Leaves usually have low teeth and tiny ears at the base.
