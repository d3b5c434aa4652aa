species:
  - id: 919
    latin: Pyrularia pubera
    name: Buffalo nut
    other_names: [Oil nut]
    states: AL GA KY NC NY PA SC TN VA WV
    frequency: occasional
    caution:
      poison: The fruit and its large oily seed are poisonous.
    plant: {habit: shrub, form: thicket, height_ft: [3, 12], spread: 1.1, density: sparse}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [2, 7], outline: [elliptic, obovate, oblong], ratio: 2.6, margin: entire, tip: [taper, acute], base: wedge, veins: looping, stalk: 0.08, color: green, underside: [green, hairy], autumn: yellow}
    flower: {color: [green, yellow-green]}
    fruit: {type: berry, also: nut, color: [yellow-green, green], size_in: 1, ratio: 1.3, posture: hanging, details: [pear, crown]}
    bark: {type: lenticelled, color: gray-brown, twig: green}
    account:
      look_for: Small green pears hanging from a plain, veiny-leaved shrub in Appalachian oak woods.
      description: Though its leaves are green, this shrub is a parasite that taps the roots of many kinds of trees and shrubs around it. It spreads underground into loose colonies and has so few distinctive features that it baffles walkers until it fruits.
      size: From 3 to 12 ft tall, with arching stems.
      leaves: Alternate, soft and untoothed, 2 to 7 in long, downy when young, with veins that stand out beneath.
      flowers: Small, green and without petals, in short upright spikes at the shoot tips in May.
      fruit: Leathery and about 1 in long, with a five-pointed crown, holding one round seed in early fall.
      bark: Grayish brown, with raised pores.
      twigs: Greenish to tan, with fairly large green buds.
      habitat: Moist or dry, acid mountain forests, up to about 4,500 ft.
    similar:
      Lindera benzoin: Leaves are strongly lemon-scented, and the fruit is small and red.
      Nyssa sylvatica: Saplings have glossier leaves, right-angled branches and brown buds.
      Calycanthus floridus: Has opposite, aromatic leaves.
