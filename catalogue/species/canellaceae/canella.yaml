species:
  - id: 164
    latin: Canella winterana
    name: Cinnamon bark
    other_names: [Wild cinnamon, Canella]
    synonyms: [Canella alba]
    states: FL
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [12, 30], spread: 0.6, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 5], outline: [obovate, oblanceolate], ratio: 2.4, margin: entire, tip: [round, notched], base: wedge, veins: faint, stalk: 0.08, color: dark, underside: [green, pale], scent: strong, details: glossy}
    flower: {color: [red, wine, purple], type: cup, size_in: 0.25, cluster: flat, petals: 5, eye: yellow}
    fruit: {type: berry, color: [red, wine, purple], size_in: 0.4, cluster: flat, details: calyx}
    bark: {type: scaly, color: light-gray, inner: yellow, twig: gray, relief: fine}
    account:
      look_for: Thick, glossy, round-tipped leaves with a spicy scent, and dark red flowers or berries at the twig ends.
      description: A slow, compact tree of the shade beneath taller tropical hardwoods. It is widespread in the Caribbean but listed as endangered by Florida, and is unrelated to true cinnamon.
      size: Some 12 to 30 ft tall, with a straight trunk up to 8 in thick.
      leaves: Alternate and spoon-shaped, 2 to 5 in long, with obscure veins and tiny clear dots.
      flowers: Deep red with yellow anthers, ¼ in wide, opening from waxy purplish buds mainly in summer.
      fruit: A round, velvety-looking crimson berry under ½ in wide, with shiny black seeds, ripe in winter and spring and darkening to purple.
      bark: Light gray and finely broken, over a fragrant yellowish layer.
      twigs: Ashy gray, with foliage gathered near the tips.
      habitat: Coastal hammocks of the Keys and the Cape Sable area.
    similar:
      Jacquinia keyensis: Leaves are smaller, yellowish and scentless, with white flowers.
      Myrsine cubana: Its odorless leaves have rolled edges, and small black fruits hug the twigs.
