- id: 1895-fourteen-article-charter
  year: 1895
  calendar: gregorian
  lunarDate: { year: 1894, month: 12, day: 12 }
  placeIds: [tour-126510]
  source:
    dataset: annals
    reference: wza_13112012_001
  texts:
    ko:
      title: 홍범 14조
      summary: 고종이 청에 의존하지 않고 왕실과 국정을 분리하며 법에 따라 세금을 걷겠다는 홍범 14조를 밝혔습니다. 왕은 종묘에 나아가 역대 임금의 신주 앞에서 이 개혁을 맹세했습니다.
    en:
      title: The Fourteen-Article Charter
      summary: King Gojong set out fourteen principles that renounced dependence on Qing China, separated the royal household from government and required taxes to follow the law. He swore to these reforms at Jongmyo Shrine, before the tablets of his ancestors.
    ja:
      title: 洪範14条
      summary: 高宗は、清に依存しないこと、王室と国政を分けること、法に従って税を集めることなどを定めた洪範14条を示しました。王は宗廟に赴き、歴代の王の位牌の前でこの改革を誓いました。
    zh-Hans:
      title: 洪范十四条
      summary: 高宗提出《洪范十四条》，宣布不再依附清朝，王室事务与国政分开，并依法征税。他亲赴宗庙，在历代先王的神位前为这些改革立誓。
    es:
      title: La Carta de los Catorce Artículos
      summary: El rey Gojong expuso catorce principios que rompían la dependencia de la China Qing, separaban la casa real del gobierno y sometían los impuestos a la ley. Juró estas reformas en el Santuario Jongmyo, ante las tablillas de sus antepasados.
    pt:
      title: A Carta dos Catorze Artigos
      summary: O rei Gojong apresentou catorze princípios que rompiam a dependência da China Qing, separavam a casa real do governo e submetiam os impostos à lei. Ele jurou cumprir as reformas no Santuário Jongmyo, diante das tabuletas de seus antepassados.
    vi:
      title: Mười bốn điều Hồng phạm
      summary: Vua Gojong công bố mười bốn nguyên tắc, từ bỏ lệ thuộc nhà Thanh, tách vương thất khỏi việc nước và thu thuế theo luật. Ông đến Đền Jongmyo thề thực hiện các cải cách ấy trước bài vị tổ tiên.
    th:
      title: ธรรมนูญสิบสี่ข้อ
      summary: พระเจ้าโคจงประกาศหลักการสิบสี่ข้อ ให้เลิกพึ่งพาราชวงศ์ชิง แยกกิจการราชสำนักจากการปกครอง และเก็บภาษีตามกฎหมาย พระองค์ทรงปฏิญาณการปฏิรูปนี้ต่อหน้าป้ายวิญญาณบูรพกษัตริย์ที่ศาลเจ้าชงมโย
    id:
      title: Piagam Empat Belas Pasal
      summary: Raja Gojong menetapkan empat belas asas yang mengakhiri ketergantungan pada Qing, memisahkan urusan istana dari pemerintahan, dan mewajibkan pajak dipungut menurut hukum. Ia mengikrarkan pembaruan itu di Kuil Jongmyo, di hadapan papan arwah leluhurnya.
