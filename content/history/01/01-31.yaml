- id: 1964-cheonjiyeon-trees-protected
  year: 1964
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126438]
  source:
    dataset: khs
    reference: '1363901630000'
  texts:
    ko:
      title: 천지연 담팔수 자생지 보호
      summary: 제주 천지연폭포 곁의 담팔수 자생지가 천연기념물로 지정되었습니다. 추위에 약해 이곳이 북쪽 한계인 이 늘푸른나무는 사철 붉은 잎이 드문드문 섞여 있어 알아보기 쉽습니다.
    en:
      title: Rare trees protected at Cheonjiyeon
      summary: The place where wild dampalsu trees grow beside Cheonjiyeon Falls on Jeju was made a Natural Monument. This warmth-loving evergreen reaches its northern limit here, and you can recognise it by the few red leaves it carries all year.
    ja:
      title: 天地淵のホルトノキ自生地を保護
      summary: 済州の天地淵瀑布のそばにあるホルトノキの自生地が、天然記念物に指定されました。寒さに弱く韓国ではここが北限とされる常緑樹で、一年中まばらに混じる赤い葉が目印です。
    zh-Hans:
      title: 天地渊杜英自生地获保护
      summary: 济州天地渊瀑布旁的杜英自生地被指定为天然纪念物。这种常绿树怕冷，这里是它在韩国生长的北界，树上四季都夹着几片红叶，很好辨认。
    es:
      title: Árboles raros protegidos en Cheonjiyeon
      summary: El hábitat de los árboles dampalsu junto a la cascada Cheonjiyeon, en Jeju, fue declarado Monumento Natural. Esta especie perenne de clima cálido tiene aquí su límite norte y se reconoce por las pocas hojas rojas que luce todo el año.
    pt:
      title: Árvores raras protegidas em Cheonjiyeon
      summary: O habitat das árvores dampalsu junto à cachoeira Cheonjiyeon, em Jeju, foi declarado Monumento Natural. Essa espécie perene de clima quente tem aqui seu limite norte e é reconhecida pelas poucas folhas vermelhas que exibe o ano todo.
    vi:
      title: Bảo vệ loài cây hiếm ở Cheonjiyeon
      summary: Nơi cây côm dampalsu mọc tự nhiên bên Thác Cheonjiyeon ở Jeju được công nhận là Di tích Thiên nhiên. Đây là giới hạn phía bắc của loài cây thường xanh ưa ấm này, dễ nhận ra nhờ vài chiếc lá đỏ điểm xuyết quanh năm.
    th:
      title: คุ้มครองไม้หายากที่ชอนจียอน
      summary: ถิ่นต้นทัมพัลซูข้างน้ำตกชอนจียอนบนเกาะเชจูได้รับการขึ้นทะเบียนเป็นอนุสรณ์ทางธรรมชาติ ที่นี่เป็นเขตเหนือสุดของไม้ไม่ผลัดใบที่ชอบอากาศอุ่นชนิดนี้ ซึ่งสังเกตได้จากใบสีแดงที่แซมอยู่ตลอดปี
    id:
      title: Pohon langka di Cheonjiyeon dilindungi
      summary: Habitat pohon dampalsu di sisi Air Terjun Cheonjiyeon, Jeju, ditetapkan sebagai Monumen Alam. Di sinilah batas utara pohon malar hijau penyuka iklim hangat ini, yang mudah dikenali dari beberapa daun merahnya sepanjang tahun.
