species:
  - id: 2
    latin: Justicia californica
    name: Chuparosa
    other_names: [Beloperone, Hummingbird bush]
    synonyms: [Beloperone californica]
    states: AZ CA
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [2, 6], spread: 1.5, density: sparse}
    leaf: {type: [simple, leafless], arrangement: opposite, persistence: deciduous, length_in: [0.5, 2.5], outline: [ovate, round, triangle], ratio: 1.4, margin: entire, tip: [acute, round], base: round, stalk: 0.3, color: gray-green, underside: hairy}
    flower: {color: [red, orange, yellow], type: tube, size_in: 1.3, cluster: raceme, count: 6}
    fruit: {type: capsule, color: [tan, green], size_in: 0.7, ratio: 3, parts: 2, details: [pear, hairy]}
    bark: {color: gray, twig: green}
    account:
      look_for: A tangle of nearly leafless gray-green stems in a desert wash, hung with narrow red flowers.
      description: This soft, thornless shrub sheds its leaves in drought or cold and lives by its green stems. Its Spanish name means hummingbird, and those birds guard flowering plants all through the winter.
      size: Usually 2 to 6 ft tall and wider than high, often leaning through other shrubs.
      leaves: Opposite, egg-shaped and finely velvety, ½ to 2½ in long, present mostly after rain.
      flowers: Dull scarlet, rarely yellow, two-lipped tubes 1 to 1½ in long, most plentiful from February to April.
      fruit: A downy, club-shaped capsule about ¾ in long that snaps open and throws up to four seeds.
      bark: Thin and gray, seen only at the woody base.
      twigs: Slender, paired and arching, frosted with minute white hairs.
      habitat: Sandy washes and boulder slopes of the Sonoran Desert, mostly below 2,500 ft.
    similar:
      Bebbia juncea: Its nearly leafless stems are rough to the touch and bear yellow flower heads.
      Scutellaria mexicana: Has stiff, spine-tipped twigs, purple and white flowers and papery bladders.
