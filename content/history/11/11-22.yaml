- id: 1897-empress-myeongseong-buried
  year: 1897
  calendar: gregorian
  placeIds: [tour-125548]
  source:
    dataset: annals
    reference: wza_13411022_001
  texts:
    ko:
      title: 명성황후, 두 해 만에 장례를 치르다
      summary: 시해된 지 두 해가 지나, 새 제국의 황후로 추존된 명성황후가 서울 동쪽 청량리에 묻혔습니다. 능은 1919년 남양주의 홍릉으로 옮겨져 고종과 합장되었습니다.
    en:
      title: Empress Myeongseong is buried at last
      summary: Two years after her murder, the queen was buried in eastern Seoul with the rites of an empress. In 1919 her remains were moved to Hongneung in Namyangju, where she shares a tomb with Emperor Gojong.
    ja:
      title: 明成皇后、二年越しの埋葬
      summary: 殺害から二年を経て、王妃は皇后の礼をもってソウル東郊に葬られました。陵は1919年に南揚州の洪陵へ移され、高宗と合葬されました。
    zh-Hans:
      title: 明成皇后终获安葬
      summary: 遇害两年后，王妃以皇后之礼葬于首尔东郊。1919年迁至南杨州的洪陵，与高宗合葬。
    es:
      title: Entierro de la emperatriz Myeongseong
      summary: Dos años después de su asesinato, la reina fue enterrada al este de Seúl con honores de emperatriz. En 1919 la trasladaron a Hongneung, en Namyangju, donde comparte tumba con el emperador Gojong.
    pt:
      title: A imperatriz Myeongseong é sepultada
      summary: Dois anos após o assassinato, a rainha foi sepultada a leste de Seul com honras de imperatriz. Em 1919, foi levada para Hongneung, em Namyangju, onde divide o túmulo com o imperador Gojong.
    vi:
      title: An táng hoàng hậu Myeongseong
      summary: Hai năm sau khi bị sát hại, vương hậu được an táng ở phía đông Seoul theo nghi lễ hoàng hậu. Năm 1919, mộ dời về Hongneung ở Namyangju và hợp táng với Hoàng đế Gojong.
    th:
      title: ฝังพระศพจักรพรรดินีมยองซอง
      summary: สองปีหลังถูกปลงพระชนม์ พระศพได้รับการฝังทางตะวันออกของโซลอย่างจักรพรรดินี ใน ค.ศ. 1919 จึงย้ายไปสุสานฮงนึงในนัมยังจูและฝังร่วมกับจักรพรรดิโคจง
    id:
      title: Maharani Myeongseong dimakamkan
      summary: Dua tahun setelah dibunuh, sang ratu dimakamkan di timur Seoul dengan upacara maharani. Pada 1919 jenazahnya dipindahkan ke Hongneung di Namyangju, satu makam dengan Kaisar Gojong.
