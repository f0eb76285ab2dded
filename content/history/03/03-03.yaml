- id: 1919-gojong-funeral
  year: 1919
  calendar: gregorian
  placeIds: [tour-125548, tour-126509]
  source:
    dataset: annals
    reference: wzc_11203003_002
  texts:
    ko:
      title: 고종의 국장
      summary: '3·1 운동이 일어난 지 이틀 뒤, 전국에서 모인 인파 속에 고종의 상여가 덕수궁을 떠났습니다. 그는 황제릉의 격식으로 꾸민 남양주 홍릉에 명성황후와 함께 묻혔습니다.'
    en:
      title: The funeral of Emperor Gojong
      summary: Two days after the independence protests began, Gojong's bier left Deoksugung Palace through crowds who had come from all over Korea. He was buried with Empress Myeongseong at Hongneung in Namyangju, a tomb laid out in imperial style.
    ja:
      title: 高宗の国葬
      summary: 三・一運動が始まって2日後、全国から集まった人々のなかを、高宗の棺が徳寿宮から出発しました。高宗は皇帝陵の形式で造られた南楊州の洪陵に、明成皇后とともに葬られました。
    zh-Hans:
      title: 高宗国葬
      summary: 三一运动爆发两天后，高宗的灵柩在来自全国的人群中离开德寿宫。他与明成皇后合葬于按皇帝陵规制修建的南杨州洪陵。
    es:
      title: El funeral del emperador Gojong
      summary: Dos días después de estallar las protestas independentistas, el féretro de Gojong salió del Palacio Deoksugung entre multitudes llegadas de toda Corea. Fue enterrado con la emperatriz Myeongseong en Hongneung, en Namyangju, una tumba de estilo imperial.
    pt:
      title: O funeral do imperador Gojong
      summary: Dois dias após o início dos protestos pela independência, o esquife de Gojong deixou o Palácio Deoksugung entre multidões vindas de toda a Coreia. Ele foi sepultado com a imperatriz Myeongseong em Hongneung, em Namyangju, uma tumba de estilo imperial.
    vi:
      title: Quốc tang Hoàng đế Gojong
      summary: Hai ngày sau khi phong trào độc lập bùng nổ, linh cữu Gojong rời Cung điện Deoksugung giữa dòng người từ khắp nước đổ về. Ông được hợp táng với Hoàng hậu Myeongseong tại Hongneung ở Namyangju, khu lăng theo quy cách hoàng đế.
    th:
      title: พระราชพิธีศพจักรพรรดิโคจง
      summary: สองวันหลังการประท้วงเรียกร้องเอกราชเริ่มขึ้น ขบวนพระศพของโคจงเคลื่อนออกจากพระราชวังท็อกซูกุงท่ามกลางฝูงชนจากทั่วประเทศ พระศพฝังร่วมกับจักรพรรดินีมยองซองที่ฮงนึงในนัมยางจู ซึ่งสร้างตามแบบสุสานจักรพรรดิ
    id:
      title: Pemakaman Kaisar Gojong
      summary: Dua hari setelah protes kemerdekaan pecah, keranda Gojong meninggalkan Istana Deoksugung di tengah kerumunan dari seluruh Korea. Ia dimakamkan bersama Maharani Myeongseong di Hongneung, Namyangju, makam yang ditata dengan gaya kekaisaran.
