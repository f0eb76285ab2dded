- id: 1905-death-of-min-yeong-hwan
  year: 1905
  calendar: gregorian
  placeIds: [tour-264353]
  source:
    dataset: tourapi
    reference: '605961'
  texts:
    ko:
      title: 민영환, 을사늑약에 죽음으로 항거하다
      summary: 조약 파기를 청한 상소가 받아들여지지 않자 민영환이 동포와 외국 사절에게 유서를 남기고 자결했습니다. 그가 숨진 인사동 서쪽 어귀에 추모 조형물이 서 있습니다.
    en:
      title: Min Yeong-hwan dies in protest
      summary: When his petitions against the protectorate treaty failed, the statesman Min Yeong-hwan took his own life, leaving letters to his countrymen and foreign envoys. A monument marks the place where he died, on the western edge of Insa-dong.
    ja:
      title: 閔泳煥、条約に抗議して自決
      summary: 保護条約の破棄を求める上疏が実らず、閔泳煥は国民と外国使節に遺書を残して自決しました。最期の地となった仁寺洞の西端に、追悼の碑が立っています。
    zh-Hans:
      title: 闵泳焕以死抗议
      summary: 请求废除保护条约的上疏未果，闵泳焕给同胞和外国使节留下遗书后自尽。他在仁寺洞西侧的离世之处立有纪念碑。
    es:
      title: Min Yeong-hwan muere en protesta
      summary: Al fracasar sus peticiones contra el tratado de protectorado, el estadista Min Yeong-hwan se quitó la vida y dejó cartas al pueblo y a los diplomáticos extranjeros. Un monumento señala el lugar de su muerte, en el borde oeste de Insa-dong.
    pt:
      title: Min Yeong-hwan morre em protesto
      summary: Quando suas petições contra o tratado de protetorado fracassaram, o estadista Min Yeong-hwan tirou a própria vida e deixou cartas ao povo e aos diplomatas estrangeiros. Um monumento marca o local da morte, na borda oeste de Insa-dong.
    vi:
      title: Min Yeong-hwan tuẫn tiết
      summary: Dâng sớ chống hiệp ước bảo hộ không thành, đại thần Min Yeong-hwan tuẫn tiết, để lại thư cho đồng bào và sứ thần các nước. Một đài tưởng niệm đánh dấu nơi ông mất ở rìa tây Insa-dong.
    th:
      title: มินยองฮวันสละชีพประท้วง
      summary: เมื่อฎีกาค้านสนธิสัญญาอารักขาไม่เป็นผล มินยองฮวันปลิดชีพตนโดยทิ้งจดหมายถึงประชาชนและทูตต่างชาติ อนุสรณ์ตั้งอยู่ ณ จุดนั้นทางตะวันตกของอินซาดง
    id:
      title: Min Yeong-hwan wafat sebagai protes
      summary: Setelah petisinya menentang perjanjian protektorat gagal, negarawan Min Yeong-hwan mengakhiri hidup dan meninggalkan surat bagi rakyat serta utusan asing. Sebuah tugu menandai tempat wafatnya di tepi barat Insa-dong.
