- id: 1992-tapgol-park-renamed
  year: 1992
  calendar: gregorian
  placeIds: [tour-129534]
  source:
    dataset: tourapi
    reference: '129534'
  texts:
    ko:
      title: 탑골공원, 옛 이름을 찾다
      summary: 오랫동안 파고다 공원이라 불리던 서울 도심의 첫 근대 공원이 탑골공원으로 이름을 바꾸었습니다. 탑골은 탑이 있는 마을이라는 뜻으로, 원각사의 흰 대리석 탑 둘레 동네를 부르던 우리말입니다.
    en:
      title: Pagoda Park becomes Tapgol Park
      summary: Seoul's first modern city park, long known by the borrowed name Pagoda Park, was officially renamed Tapgol Park. Tapgol, meaning pagoda village, is the old Korean name for the neighbourhood around the white marble tower that still stands there.
    ja:
      title: パゴダ公園がタプコル公園に
      summary: 長くパゴダ公園と呼ばれてきたソウル初の近代公園が、タプコル公園と改称されました。タプコルは塔のある村という意味で、いまも立つ白い大理石の塔の周辺を指した昔の地名です。
    zh-Hans:
      title: 宝塔公园更名塔谷公园
      summary: 首尔第一座近代公园长期沿用外来语名称“宝塔公园”，这一天正式改名为塔谷公园。塔谷意为有塔的村子，是园中白色大理石塔周边街区的旧称。
    es:
      title: El Parque de la Pagoda pasa a ser Tapgol
      summary: El primer parque moderno de Seúl, conocido durante décadas por el extranjerismo Pagoda, pasó a llamarse oficialmente Parque Tapgol. Tapgol, aldea de la pagoda, es el antiguo nombre coreano del barrio que rodeaba su torre de mármol blanco.
    pt:
      title: O Parque do Pagode vira Tapgol
      summary: O primeiro parque moderno de Seul, conhecido por décadas pelo estrangeirismo Pagoda, passou a se chamar oficialmente Parque Tapgol. Tapgol, aldeia do pagode, é o antigo nome coreano do bairro em volta de sua torre de mármore branco.
    vi:
      title: Công viên Pagoda đổi tên thành Tapgol
      summary: Công viên hiện đại đầu tiên của Seoul, lâu nay mang tên ngoại lai Pagoda, chính thức đổi thành Công viên Tapgol. Tapgol nghĩa là xóm tháp, tên xưa của khu dân cư quanh ngọn tháp cẩm thạch trắng vẫn còn ở đó.
    th:
      title: สวนพาโกดาเปลี่ยนชื่อเป็นทัปกล
      summary: สวนสาธารณะสมัยใหม่แห่งแรกของโซลซึ่งเรียกด้วยคำยืมว่าสวนพาโกดามานาน เปลี่ยนชื่อทางการเป็นสวนทัปกล ทัปกลแปลว่าหมู่บ้านเจดีย์ เป็นชื่อเก่าของย่านรอบเจดีย์หินอ่อนสีขาวที่ยังตั้งอยู่
    id:
      title: Taman Pagoda menjadi Taman Tapgol
      summary: Taman kota modern pertama Seoul, yang lama dikenal dengan nama serapan Pagoda, resmi berganti nama menjadi Taman Tapgol. Tapgol, yang berarti kampung pagoda, adalah nama lama kawasan di sekitar menara marmer putih yang masih berdiri di sana.
