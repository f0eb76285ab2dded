- id: 1776-jeongjo-enthroned
  year: 1776
  calendar: gregorian
  lunarDate: { year: 1776, month: 3, day: 10 }
  placeIds: [tour-126484]
  source:
    dataset: annals
    reference: wva_10003010_001
  texts:
    ko:
      title: 정조 즉위
      summary: 할아버지 영조의 뒤를 이어 정조가 경희궁 숭정문에서 왕위에 올랐습니다. 그는 이날 신하들 앞에서 자신이 사도세자의 아들임을 밝혔고, 24년 동안 학문과 개혁의 시대를 이끌었습니다.
    en:
      title: King Jeongjo takes the throne
      summary: Jeongjo succeeded his grandfather Yeongjo in a ceremony at Sungjeongmun Gate of Gyeonghuigung Palace. That same day he told his ministers that he was the son of the ill-fated Crown Prince Sado, and twenty-four years of scholarship and reform followed.
    ja:
      title: 正祖が即位
      summary: 祖父の英祖を継ぎ、正祖が慶熙宮の崇政門で即位しました。その日、臣下の前で自分は思悼世子の子であると述べ、以後24年にわたり学問と改革の時代を導きました。
    zh-Hans:
      title: 正祖即位
      summary: 正祖继承祖父英祖，在庆熙宫崇政门即位。当天他向群臣表明自己是思悼世子之子，此后开启了二十四年崇尚学问、推行改革的时代。
    es:
      title: Jeongjo sube al trono
      summary: Jeongjo sucedió a su abuelo Yeongjo en una ceremonia en la puerta Sungjeongmun del Palacio Gyeonghuigung. Ese mismo día declaró ante sus ministros que era hijo del desdichado príncipe Sado, y siguieron veinticuatro años de estudio y reformas.
    pt:
      title: Jeongjo sobe ao trono
      summary: Jeongjo sucedeu ao avô Yeongjo numa cerimônia no portão Sungjeongmun do Palácio Gyeonghuigung. No mesmo dia, declarou aos ministros que era filho do desventurado príncipe Sado, e seguiram-se vinte e quatro anos de estudos e reformas.
    vi:
      title: Vua Jeongjo lên ngôi
      summary: Jeongjo nối ngôi ông nội Yeongjo trong buổi lễ tại cổng Sungjeongmun của Cung điện Gyeonghuigung. Ngay hôm ấy, ông tuyên bố trước quần thần mình là con của Thế tử Sado, mở đầu hai mươi bốn năm học thuật và cải cách.
    th:
      title: พระเจ้าชองโจขึ้นครองราชย์
      summary: พระเจ้าชองโจสืบราชสมบัติจากพระเจ้ายองโจผู้เป็นพระอัยกาที่ประตูซุงจองมุนในพระราชวังคยองฮีกุง วันนั้นพระองค์ประกาศต่อขุนนางว่าทรงเป็นโอรสของรัชทายาทซาโด และยุคแห่งวิชาการกับการปฏิรูป 24 ปีก็เริ่มขึ้น
    id:
      title: Raja Jeongjo naik takhta
      summary: Jeongjo menggantikan kakeknya, Yeongjo, dalam upacara di Gerbang Sungjeongmun, Istana Gyeonghuigung. Hari itu juga ia menyatakan kepada para menteri bahwa ia putra Pangeran Sado yang malang, lalu memimpin dua puluh empat tahun keilmuan dan pembaruan.
