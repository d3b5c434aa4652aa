species:
  - id: 559
    latin: Koeberlinia spinosa
    name: Allthorn
    other_names: [Crown of thorns, Junco, Crucifixion thorn]
    states: AZ CA NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: mound, height_ft: [2, 30], spread: 1.5, thorns: always}
    leaf: {type: leafless, color: green}
    flower: {color: [cream, white, yellow-green], type: star, size_in: 0.25, cluster: umbel, petals: 4}
    fruit: {type: berry, color: [black, red], size_in: 0.22, cluster: umbel, count: 5}
    bark: {type: scaly, color: gray-brown, twig: green}
    account:
      look_for: An impenetrable, leafless heap of stout green thorns that branch at right angles.
      description: Every twig of this plant is a spike, and its green skin makes the food that leaves would. It spreads from the roots into low thickets in which quail, cactus wrens and pack rats are safe from almost anything.
      size: Generally 2 to 8 ft tall and broader than high, rarely a tree of 15 to 30 ft.
      leaves: Mere specks on new growth, gone within weeks.
      flowers: Greenish white or cream, four-petaled and ¼ in wide, in small tufts on the thorns from March to October, depending on rain.
      fruit: A shiny berry under ¼ in wide, turning from reddish to black.
      bark: Green for many years, at last gray-brown and scaly.
      twigs: Rigid, smooth and 1 to 4 in long, each with a hard, dark tip.
      habitat: Gravelly plains, clay flats, desert grassland and South Texas brush.
    similar:
      Castela emoryi: Its thorns are gray-green and downy when young, with dense clusters of dry fruit.
      Canotia holacantha: Has flexible, upright, broomlike twigs and woody capsules.
      Condaliopsis obtusifolia: Its thorny twigs are waxy gray and usually carry some leaves.
