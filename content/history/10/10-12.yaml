- id: 1897-korean-empire-founded
  year: 1897
  calendar: gregorian
  placeIds: [tour-250299, tour-126509]
  source:
    dataset: annals
    reference: wza_13410012_001
  texts:
    ko:
      title: 대한제국이 서다
      summary: 고종이 새로 쌓은 환구단에서 하늘에 제사를 올리고 황제에 올라, 청이나 일본과 대등한 나라임을 밝혔습니다. 지금의 덕수궁이 새 제국의 황궁이 되었습니다.
    en:
      title: The Korean Empire is born
      summary: Gojong sacrificed to heaven at the new Hwangudan altar and took the title of emperor, asserting equality with China and Japan. The palace now called Deoksugung, a short walk away, became the imperial seat.
    ja:
      title: 大韓帝国の成立
      summary: 高宗が新築の圜丘壇で天を祀って皇帝に即位し、清や日本と対等であることを示しました。歩いてすぐの場所にある今の徳寿宮が新しい帝国の皇宮となりました。
    zh-Hans:
      title: 大韩帝国成立
      summary: 高宗在新建的圜丘坛祭天称帝，宣示与清朝、日本地位对等。不远处的宫殿，即今天的德寿宫，成为新帝国的皇宫。
    es:
      title: Nace el Imperio coreano
      summary: Gojong hizo ofrendas al cielo en el nuevo altar Hwangudan y se proclamó emperador, en igualdad con China y Japón. El actual Palacio Deoksugung, a pocos pasos, pasó a ser la sede imperial.
    pt:
      title: Nasce o Império Coreano
      summary: Gojong fez oferendas ao céu no novo altar Hwangudan e proclamou-se imperador, em igualdade com a China e o Japão. O atual Palácio Deoksugung, a poucos passos, tornou-se a sede imperial.
    vi:
      title: Đế quốc Đại Hàn ra đời
      summary: Gojong tế trời tại đàn Hwangudan mới dựng và xưng đế, khẳng định vị thế ngang hàng Trung Quốc, Nhật Bản. Cung điện Deoksugung ngày nay, cách đó một quãng đi bộ ngắn, trở thành hoàng cung.
    th:
      title: สถาปนาจักรวรรดิเกาหลี
      summary: พระเจ้าโคจงบวงสรวงสวรรค์ที่แท่นฮวันกูดันที่สร้างใหม่และขึ้นเป็นจักรพรรดิ ประกาศฐานะเท่าเทียมจีนและญี่ปุ่น พระราชวังท็อกซูกุงในปัจจุบันซึ่งเดินไปไม่ไกลกลายเป็นวังหลวงของจักรวรรดิ
    id:
      title: Kekaisaran Korea lahir
      summary: Gojong memuja langit di altar baru Hwangudan dan bergelar kaisar, menegaskan kesetaraan dengan Tiongkok dan Jepang. Istana yang kini bernama Deoksugung, tak jauh dari sana, menjadi pusat kekaisaran.
