species:
  - id: 867
    latin: Psychotria nervosa
    name: Wild coffee
    other_names: [Shiny-leaved wild coffee, Seminole balsamo]
    synonyms: [Psychotria undata]
    states: FL
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 10], spread: 1, density: dense}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [2.5, 6], outline: [elliptic, obovate, lance], ratio: 2.4, margin: [entire, wavy], tip: [taper, acute], base: wedge, veins: straight, stalk: 0.08, color: dark, underside: [green, hairy], details: glossy}
    flower: {color: white, type: star, size_in: 0.16, cluster: flat, petals: 5}
    fruit: {type: berry, color: [red, wine], size_in: 0.3, ratio: 1.3, cluster: flat, count: 9}
    bark: {type: smooth, color: gray-brown, twig: green}
    account:
      look_for: Very shiny, dark, paired leaves, so deeply veined that they look quilted.
      description: The commonest shrub in the shade of many Florida hammocks, gleaming wherever a fleck of sun reaches it. It is named for its resemblance to its cultivated cousin. Butterflies visit the flowers, and catbirds and cardinals strip the fruit.
      size: Usually 3 to 6 ft tall, ranging from 2 ft in the north to 10 ft in the south.
      leaves: Opposite, thin and pointed, 2½ to 6 in long, with small tufts of hair along the midrib beneath.
      flowers: Tiny and white, in short, almost stalkless clusters at the shoot tips in spring and summer.
      fruit: Oval, dark red and about ⅓ in long, with two grooved stones, in fall and winter.
      bark: Thin, smooth and brownish gray.
      twigs: Green, with a papery sheath that falls from each new joint.
      habitat: Moist hammocks, shell mounds and limestone woods from Jacksonville to the Keys.
    similar:
      Ardisia escallonioides: Has smooth, alternate leaves and black berries.
      Hamelia patens: Leaves are dull and mostly in threes, with orange tubular flowers.
