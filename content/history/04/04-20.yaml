- id: 1907-envoys-to-the-hague
  year: 1907
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: tourapi
    reference: '1017547'
  texts:
    ko:
      title: 헤이그 특사 임명
      summary: 고종이 을사늑약의 부당함을 세계에 알리려고 헤이그 만국 평화 회의에 보낼 특사에게 비밀리에 위임장을 내렸습니다. 덕수궁 중명전에서 시작된 이 일을 빌미로 일본은 그해 여름 고종을 퇴위시켰습니다.
    en:
      title: Secret envoys to The Hague
      summary: Emperor Gojong secretly commissioned envoys to tell the peace conference at The Hague that Japan's protectorate had been imposed by force. Japan used the mission, planned at Jungmyeongjeon Hall of Deoksugung Palace, as grounds to make him abdicate that summer.
    ja:
      title: ハーグへの密使
      summary: 高宗は、保護条約が強制されたものだと訴えるため、ハーグの万国平和会議に送る特使をひそかに任命しました。徳寿宮の重明殿で始まったこの計画を理由に、日本はその夏、高宗を退位させました。
    zh-Hans:
      title: 派往海牙的密使
      summary: 高宗秘密任命特使前往海牙和平会议，申明日本的保护条约出于强迫。这一行动始于德寿宫重明殿，日本以此为由在当年夏天逼他退位。
    es:
      title: Enviados secretos a La Haya
      summary: El emperador Gojong nombró en secreto a unos enviados para denunciar ante la conferencia de paz de La Haya que el protectorado japonés era impuesto. Japón usó la misión, planeada en el pabellón Jungmyeongjeon de Deoksugung, para hacerlo abdicar ese verano.
    pt:
      title: Enviados secretos a Haia
      summary: O imperador Gojong nomeou em segredo enviados para denunciar na conferência de paz de Haia que o protetorado japonês fora imposto. O Japão usou a missão, planejada no pavilhão Jungmyeongjeon de Deoksugung, para fazê-lo abdicar naquele verão.
    vi:
      title: Mật sứ đến La Hay
      summary: Hoàng đế Gojong bí mật cử đặc sứ đến hội nghị hòa bình La Hay để tố cáo Nhật Bản áp đặt nền bảo hộ. Nhật lấy sứ mệnh khởi đầu từ điện Jungmyeongjeon của Deoksugung này làm cớ ép ông thoái vị mùa hè năm đó.
    th:
      title: ทูตลับสู่กรุงเฮก
      summary: จักรพรรดิโคจงลอบแต่งตั้งทูตไปแจ้งที่ประชุมสันติภาพกรุงเฮกว่าญี่ปุ่นบังคับให้เกาหลีเป็นรัฐในอารักขา ญี่ปุ่นอ้างภารกิจที่วางแผน ณ ชุงมยองจอนแห่งท็อกซูกุงนี้บีบให้พระองค์สละราชสมบัติในฤดูร้อนปีนั้น
    id:
      title: Utusan rahasia ke Den Haag
      summary: Kaisar Gojong diam-diam menunjuk utusan untuk menyampaikan kepada konferensi perdamaian Den Haag bahwa protektorat Jepang dipaksakan. Jepang memakai misi yang dirancang di Balai Jungmyeongjeon, Deoksugung, itu sebagai dalih untuk memaksanya turun takhta pada musim panas.
- id: 2013-suncheon-garden-expo
  year: 2013
  calendar: gregorian
  placeIds: [tour-1919548]
  source:
    dataset: tourapi
    reference: '1919548'
  texts:
    ko:
      title: 순천만 국제정원박람회 개막
      summary: 도시가 순천만 습지 쪽으로 번지는 것을 막으려고 만든 넓은 정원에서 여섯 달 동안의 국제정원박람회가 시작되었습니다. 나선형 언덕과 여러 나라의 정원을 갖춘 박람회장은 2년 뒤 한국의 첫 국가정원이 되었습니다.
    en:
      title: Suncheon's garden expo opens
      summary: A six-month international garden expo opened on grounds laid out to stop the city of Suncheon from spreading towards its tidal wetland. Two years later the site, with its spiral hills and gardens of many nations, became Korea's first National Garden.
    ja:
      title: 順天湾国際庭園博覧会が開幕
      summary: 市街地が順天湾の湿地へ広がるのを防ぐために造られた庭園で、半年間の国際庭園博覧会が始まりました。らせん状の丘や各国の庭がある会場は、2年後に韓国初の国家庭園となりました。
    zh-Hans:
      title: 顺天湾国际园艺博览会开幕
      summary: 为期半年的国际园艺博览会开幕，园区的建设是为了阻止城市向顺天湾湿地扩张。两年后，这片有螺旋山丘和各国庭园的会场成为韩国第一座国家庭园。
    es:
      title: Abre la exposición de jardines de Suncheon
      summary: Una exposición internacional de jardines de seis meses abrió en un recinto creado para frenar el avance de Suncheon hacia su humedal. Dos años después, el lugar, con sus colinas en espiral y jardines de muchos países, fue el primer Jardín Nacional de Corea.
    pt:
      title: Abre a exposição de jardins de Suncheon
      summary: Uma exposição internacional de jardins, de seis meses, abriu numa área criada para conter o avanço de Suncheon sobre seu estuário. Dois anos depois, o local, com colinas em espiral e jardins de vários países, tornou-se o primeiro Jardim Nacional da Coreia.
    vi:
      title: Khai mạc triển lãm vườn Suncheon
      summary: Triển lãm vườn quốc tế kéo dài sáu tháng khai mạc trên khu đất được tạo ra để ngăn đô thị Suncheon lấn về vùng đất ngập nước. Hai năm sau, nơi có những đồi xoắn ốc và vườn của nhiều nước này thành vườn cảnh cấp quốc gia đầu tiên của Hàn Quốc.
    th:
      title: เปิดมหกรรมสวนซุนชอน
      summary: มหกรรมสวนนานาชาติระยะหกเดือนเปิดบนพื้นที่ที่สร้างเพื่อกันเมืองซุนชอนไม่ให้ขยายไปถึงพื้นที่ชุ่มน้ำ สองปีต่อมาสถานที่ซึ่งมีเนินเกลียวและสวนจากหลายประเทศนี้ได้เป็นสวนแห่งชาติแห่งแรกของเกาหลี
    id:
      title: Pameran taman Suncheon dibuka
      summary: Pameran taman internasional selama enam bulan dibuka di lahan yang dibuat untuk menahan perluasan Kota Suncheon ke arah lahan basahnya. Dua tahun kemudian, tempat dengan bukit spiral dan taman berbagai negara ini menjadi Taman Negara pertama Korea.
