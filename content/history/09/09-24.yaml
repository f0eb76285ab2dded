- id: 2023-gaya-tumuli-inscribed
  year: 2023
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-128038, tour-127128, tour-126835]
  source:
    dataset: khs
    reference: '1333805140000'
  texts:
    ko:
      title: 가야고분군, 세계유산이 되다
      summary: 가야의 여러 나라가 남긴 일곱 고분군이 세계유산 목록에 올랐습니다. 고령 지산동과 김해 대성동, 함안 말이산의 무덤들은 기록이 드문 이 연맹의 모습을 전합니다.
    en:
      title: The Gaya tombs become World Heritage
      summary: Seven burial grounds left by the small states of Gaya entered the World Heritage List. The mounds at Goryeong, Gimhae and Haman are prime evidence for a confederacy that left few written records.
    ja:
      title: 伽耶古墳群が世界遺産に
      summary: 伽耶諸国が残した七つの古墳群が世界遺産に登録されました。高霊、金海、咸安の古墳は、文字記録の乏しいこの連盟の姿を伝えています。
    zh-Hans:
      title: 伽倻古坟群列入世界遗产
      summary: 伽倻诸国留下的七处古坟群被列入世界遗产名录。高灵、金海和咸安的古坟，见证了这个文献稀少的联盟。
    es:
      title: Las tumbas de Gaya, Patrimonio Mundial
      summary: Siete necrópolis de los pequeños Estados de Gaya entraron en la Lista del Patrimonio Mundial. Los túmulos de Goryeong, Gimhae y Haman dan testimonio de una confederación con pocos documentos escritos.
    pt:
      title: Túmulos de Gaya viram Patrimônio Mundial
      summary: Sete necrópoles dos pequenos Estados de Gaya entraram na Lista do Patrimônio Mundial. Os túmulos de Goryeong, Gimhae e Haman testemunham uma confederação de poucos registros escritos.
    vi:
      title: Mộ cổ Gaya thành Di sản Thế giới
      summary: Bảy khu mộ của các tiểu quốc Gaya được ghi vào Danh sách Di sản Thế giới. Gò mộ ở Goryeong, Gimhae và Haman là chứng tích của một liên minh ít được sử sách ghi chép.
    th:
      title: สุสานคายาเป็นมรดกโลก
      summary: กลุ่มสุสานเจ็ดแห่งของรัฐต่าง ๆ ในคายาได้ขึ้นทะเบียนมรดกโลก เนินสุสานที่โครยอง คิมแฮ และฮามันเป็นหลักฐานของสมาพันธรัฐที่แทบไม่มีบันทึกเหลืออยู่
    id:
      title: Makam Gaya menjadi Warisan Dunia
      summary: Tujuh kompleks makam negara-negara kecil Gaya masuk Daftar Warisan Dunia. Gundukan di Goryeong, Gimhae, dan Haman menjadi bukti konfederasi yang sedikit meninggalkan catatan tertulis.
