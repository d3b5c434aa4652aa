species:
  - id: 602
    latin: Comptonia peregrina
    name: Sweetfern
    other_names: [Sweet fern]
    synonyms: [Myrica aspleniifolia, Myrica peregrina]
    states: CT DC DE GA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 4], spread: 1.8, density: dense}
    leaf: {type: [pinnate-lobed, simple], arrangement: alternate, persistence: deciduous, length_in: [2, 5], outline: [linear, lance], ratio: 6.5, margin: [entire, scalloped], tip: [acute, round], base: wedge, stalk: 0.05, lobes: [14, 28], lobe_tip: round, sinus: 0.75, color: dark, underside: [hairy, pale], autumn: red-brown, scent: strong}
    flower: {color: [brown, yellow-green, red], type: catkin, size_in: 1.2, posture: hanging, details: bare-twig}
    fruit: {type: bur, also: dry, color: [green, brown], size_in: 0.75, details: bracts}
    bark: {color: red-brown, twig: brown}
    account:
      look_for: Narrow, fernlike leaves on a low woody shrub that perfumes dry, sandy roadsides on hot days.
      description: Not a fern but a relative of the bayberries, with root nodules that fix nitrogen and let it thrive on the poorest ground. It runs underground into broad patches and is among the first plants back after fire or logging.
      size: From 1 to 4 ft tall, in colonies many yards across.
      leaves: Alternate, 2 to 5 in long and about ½ in wide, cut almost to the midrib into many rounded lobes. They curl, turn brown and often hang on in winter.
      flowers: Male catkins about 1 in long droop from the twig tips in April and May, above tiny red female tufts.
      fruit: A soft green bur about ¾ in wide, enclosing a few shiny brown nutlets in summer.
      bark: Coppery to dark brown, with small pale pores.
      twigs: Slender, fuzzy and dotted with resin.
      habitat: Pine barrens, old pastures, gravel banks and power line cuts on acid soil.
    similar:
      Myrica gale: Grows in wet ground, and its leaves are unlobed, with a few teeth at the tip.
      Morella pensylvanica: Has broad, unlobed leaves and waxy gray berries.
