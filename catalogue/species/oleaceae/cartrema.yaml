species:
  - id: 618
    latin: Cartrema americanum
    name: Devilwood
    other_names: [Wild olive, American olive]
    synonyms: [Osmanthus americanus, Cartrema americana]
    states: AL FL GA LA MS NC SC VA
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 45], spread: 0.65}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [2, 6], outline: [elliptic, oblanceolate, lance], ratio: 3, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0.14, color: dark, underside: [green, pale], details: [glossy, rolled]}
    flower: {color: [cream, white], type: bell, size_in: 0.2, cluster: axil, petals: 4, posture: erect}
    fruit: {type: berry, color: [blue, purple, black], size_in: 0.55, ratio: 1.25, cluster: axil, count: 3}
    bark: {type: smooth, color: gray-brown, twig: light-gray}
    account:
      look_for: Leathery, shiny evergreen leaves set in pairs on pale twigs, with fruit like small dark blue olives.
      description: A small tree of the southeastern coast that blends in with the bays, hollies and laurel oaks around it until you notice that its leaves are opposite. It is said to owe its name to wood that is devilishly hard to split. Its scent often gives it away in early spring.
      size: Usually 10 to 25 ft tall, rarely 45 ft, with a trunk up to 1 ft thick.
      leaves: Narrowly oval, 2 to 6 in long and hairless, with smooth edges rolled slightly under and no spicy smell.
      flowers: Tiny, creamy, four-lobed and very fragrant, in short clusters on last year's twigs from February to April.
      fruit: One-stoned and about ½ in long, ripening in fall and hanging into winter.
      bark: Gray-brown and smooth or warty, becoming finely scaly.
      twigs: Stiff and whitish gray, a little flattened at the joints.
      habitat: Maritime forest, hammocks, sandy bluffs and swamp margins of the Coastal Plain.
    similar:
      Persea borbonia: Leaves are alternate and smell of bay.
      Symplocos tinctoria: Leaves are alternate, and the flowers are fluffy yellowish balls.
      Chionanthus virginicus: The paired leaves are thinner and fall in autumn, and the petals are long and ribbonlike.
