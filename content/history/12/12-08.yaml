- id: 1791-first-catholic-martyrs
  year: 1791
  calendar: gregorian
  lunarDate: { year: 1791, month: 11, day: 13 }
  placeIds: [tour-250331, tour-126622]
  source:
    dataset: kowiki-article
    reference: 신해박해
  texts:
    ko:
      title: 윤지충과 권상연의 순교
      summary: 신앙에 따라 조상의 신주를 불태운 윤지충과 권상연이 전주 풍남문 밖에서 처형되었습니다. 한국 천주교의 첫 순교자로 꼽히는 두 사람이 숨진 자리에 전동성당이 서 있습니다.
    en:
      title: Korea's first Catholic martyrs
      summary: Yun Ji-chung and his cousin Kwon Sang-yeon were beheaded outside Jeonju's south gate for burning their ancestral tablets in obedience to their faith. Jeondong Cathedral was built on the execution ground more than a century later.
    ja:
      title: 韓国初のカトリック殉教者
      summary: 信仰に従って祖先の位牌を焼いた尹持忠と、そのいとこの権尚然が、全州の南門の外で処刑されました。百年余り後、その刑場跡に殿洞聖堂が建てられました。
    zh-Hans:
      title: 韩国首批天主教殉道者
      summary: 尹持忠与表亲权尚然因信仰而焚毁祖先牌位，在全州南门外被处斩。一百多年后，刑场上建起了殿洞圣堂。
    es:
      title: Los primeros mártires católicos de Corea
      summary: Yun Ji-chung y su primo Kwon Sang-yeon fueron decapitados ante la puerta sur de Jeonju por quemar, por su fe, las tablillas ancestrales. Más de un siglo después se alzó allí la iglesia de Jeondong.
    pt:
      title: Os primeiros mártires católicos da Coreia
      summary: Yun Ji-chung e seu primo Kwon Sang-yeon foram decapitados diante do portão sul de Jeonju por queimar, por fé, as tabuletas ancestrais. Mais de um século depois, ergueu-se ali a igreja de Jeondong.
    vi:
      title: Những vị tử đạo đầu tiên của Hàn Quốc
      summary: Yun Ji-chung và người anh em họ Kwon Sang-yeon bị xử trảm ngoài cổng nam Jeonju vì đốt bài vị tổ tiên theo đức tin. Hơn một thế kỷ sau, nhà thờ Jeondong được xây trên pháp trường ấy.
    th:
      title: มรณสักขีคาทอลิกกลุ่มแรกของเกาหลี
      summary: ยุนจีชุงและควอนซังยอนผู้เป็นลูกพี่ลูกน้องถูกประหารนอกประตูใต้ของชอนจูเพราะเผาป้ายบรรพบุรุษตามความเชื่อ กว่าร้อยปีต่อมาโบสถ์ชอนดงสร้างขึ้นบนลานประหารนั้น
    id:
      title: Martir Katolik pertama Korea
      summary: Yun Ji-chung dan sepupunya, Kwon Sang-yeon, dipenggal di luar gerbang selatan Jeonju karena membakar papan leluhur demi imannya. Seabad lebih kemudian, Gereja Jeondong dibangun di tempat eksekusi itu.
