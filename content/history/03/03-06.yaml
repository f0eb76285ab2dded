- id: 1883-national-flag-adopted
  year: 1883
  calendar: gregorian
  lunarDate: { year: 1883, month: 1, day: 27 }
  placeIds: [tour-129703]
  source:
    dataset: annals
    reference: wza_12001027_001
  texts:
    ko:
      title: 태극기, 국기가 되다
      summary: 고종이 태극과 사괘를 그린 깃발을 국기로 삼아 전국에 알리고 쓰게 했습니다. 국내에 남은 가장 오래된 태극기는 그가 미국인 고문 데니에게 준 것으로, 국립중앙박물관이 소장하고 있습니다.
    en:
      title: The Taegeukgi becomes the national flag
      summary: King Gojong ordered a flag bearing the taegeuk circle and four trigrams to be used throughout the country. The oldest example in Korea, which he later gave to his American adviser Owen Denny, is kept in the National Museum of Korea.
    ja:
      title: 太極旗が国旗に
      summary: 高宗は太極と四つの卦を描いた旗を国旗と定め、全国で使うよう命じました。韓国に残る最古の太極旗は高宗がアメリカ人顧問デニーに贈ったもので、国立中央博物館が所蔵しています。
    zh-Hans:
      title: 太极旗成为国旗
      summary: 高宗把绘有太极和四卦的旗帜定为国旗，通令全国使用。韩国现存最早的太极旗是他赠给美国顾问德尼的一面，现藏于国立中央博物馆。
    es:
      title: La Taegeukgi, bandera nacional
      summary: El rey Gojong ordenó usar en todo el país una bandera con el círculo taegeuk y cuatro trigramas. El ejemplar más antiguo de Corea, que regaló a su asesor estadounidense Owen Denny, se guarda en el Museo Nacional de Corea.
    pt:
      title: A Taegeukgi vira bandeira nacional
      summary: O rei Gojong ordenou o uso, em todo o país, de uma bandeira com o círculo taegeuk e quatro trigramas. O exemplar mais antigo da Coreia, que ele deu ao conselheiro americano Owen Denny, fica no Museu Nacional da Coreia.
    vi:
      title: Taegeukgi trở thành quốc kỳ
      summary: Vua Gojong lệnh cho cả nước dùng lá cờ có vòng thái cực và bốn quẻ làm quốc kỳ. Lá cờ cổ nhất còn ở Hàn Quốc, do ông tặng cố vấn người Mỹ Owen Denny, được lưu giữ tại Bảo tàng Quốc gia Hàn Quốc.
    th:
      title: แทกึกกีเป็นธงชาติ
      summary: พระเจ้าโคจงมีรับสั่งให้ใช้ธงรูปวงแทกึกและสัญลักษณ์สี่มุมเป็นธงชาติทั่วประเทศ ผืนที่เก่าที่สุดในเกาหลีซึ่งพระราชทานแก่โอเวน เดนนี ที่ปรึกษาชาวอเมริกัน เก็บรักษาอยู่ที่พิพิธภัณฑสถานแห่งชาติเกาหลี
    id:
      title: Taegeukgi menjadi bendera nasional
      summary: Raja Gojong memerintahkan bendera berlambang lingkaran taegeuk dan empat trigram dipakai di seluruh negeri. Bendera tertua di Korea, hadiahnya untuk penasihat Amerika Owen Denny, disimpan di Museum Nasional Korea.
- id: 1887-first-electric-light
  year: 1887
  calendar: gregorian
  placeIds: [tour-126508]
  source:
    dataset: kowiki-article
    reference: 향원정
  texts:
    ko:
      title: 궁궐에 켜진 첫 전등
      summary: 흔히 전하는 날짜에 따르면 이날 밤 경복궁 건청궁에 한국 최초의 전등이 켜졌습니다. 에디슨 회사에서 들여온 발전 설비는 향원정 연못의 물을 끌어다 돌렸습니다.
    en:
      title: Korea's first electric light
      summary: On the date usually given, electric lamps lit up the royal residence at the back of Gyeongbokgung Palace, the first in Korea. The generating plant, supplied by Thomas Edison's company, drew its water from the pond around Hyangwonjeong Pavilion.
    ja:
      title: 王宮にともった初の電灯
      summary: 通説ではこの日の夜、景福宮の奥の乾清宮に朝鮮で初めての電灯がともりました。エジソンの会社から取り寄せた発電設備は、香遠亭の池の水を使って動かされました。
    zh-Hans:
      title: 宫中亮起第一盏电灯
      summary: 按通行的说法，这天夜里景福宫深处的乾清宫亮起了朝鲜最早的电灯。发电设备购自爱迪生的公司，用水取自香远亭的池塘。
    es:
      title: La primera luz eléctrica de Corea
      summary: Según la fecha más citada, ese día se encendieron en la residencia real del fondo de Gyeongbokgung las primeras lámparas eléctricas de Corea. La planta generadora, suministrada por la empresa de Edison, tomaba agua del estanque del pabellón Hyangwonjeong.
    pt:
      title: A primeira luz elétrica da Coreia
      summary: Segundo a data mais citada, nesse dia se acenderam na residência real, nos fundos de Gyeongbokgung, as primeiras lâmpadas elétricas da Coreia. O gerador, fornecido pela empresa de Edison, usava água do lago do pavilhão Hyangwonjeong.
    vi:
      title: Ánh đèn điện đầu tiên
      summary: Theo mốc ngày thường được nhắc đến, những bóng đèn điện đầu tiên của Joseon bừng sáng tại nơi ở của vua phía sau Gyeongbokgung. Máy phát do công ty của Edison cung cấp lấy nước từ hồ quanh đình Hyangwonjeong.
    th:
      title: ไฟฟ้าดวงแรกของเกาหลี
      summary: ตามวันที่ที่กล่าวกันทั่วไป หลอดไฟฟ้าชุดแรกของเกาหลีสว่างขึ้น ณ ที่ประทับด้านหลังพระราชวังคยองบกกุง เครื่องกำเนิดไฟฟ้าจากบริษัทของเอดิสันใช้น้ำจากสระรอบศาลาฮยางวอนจอง
    id:
      title: Lampu listrik pertama Korea
      summary: Menurut tanggal yang lazim disebut, lampu listrik pertama di Korea menyala di kediaman raja di bagian belakang Istana Gyeongbokgung. Pembangkitnya, yang dipasok perusahaan Edison, mengambil air dari kolam Paviliun Hyangwonjeong.
