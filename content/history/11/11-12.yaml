- id: 1421-yeongnyeongjeon-completed
  year: 1421
  calendar: gregorian
  lunarDate: { year: 1421, month: 10, day: 9 }
  placeIds: [tour-126510]
  source:
    dataset: annals
    reference: wda_10310009_002
  texts:
    ko:
      title: 종묘에 영녕전을 세우다
      summary: 종묘의 신실이 모자라자 먼 조상의 신주를 옮겨 모실 별묘 영녕전을 완공했습니다. 길이 평안하라는 뜻의 이 건물은 왕조가 이어지면서 열여섯 칸으로 늘어났습니다.
    en:
      title: A second hall is added to Jongmyo
      summary: With the main shrine full, King Sejong's builders completed Yeongnyeongjeon to receive the spirit tablets of the most distant ancestors. The Hall of Eternal Peace was extended as the dynasty went on, and now has sixteen chambers.
    ja:
      title: 宗廟に永寧殿が完成
      summary: 宗廟の神室が足りなくなり、遠い祖先の位牌を移す別廟の永寧殿が世宗の代に完成しました。永く安らかにという意味のこの建物は、王朝が続くにつれ十六室に増えました。
    zh-Hans:
      title: 宗庙永宁殿落成
      summary: 宗庙正殿神室不足，用于迁奉远祖神位的永宁殿在世宗年间落成。殿名意为永远安宁，随着王朝延续扩建到十六室。
    es:
      title: Jongmyo suma una segunda sala
      summary: Lleno el santuario principal, los constructores del rey Sejong terminaron Yeongnyeongjeon para las tablillas de los antepasados más remotos. La Sala de la Paz Eterna creció con la dinastía hasta tener dieciséis cámaras.
    pt:
      title: Jongmyo ganha um segundo salão
      summary: Com o santuário principal cheio, os construtores do rei Sejong concluíram Yeongnyeongjeon para as tabuletas dos antepassados mais remotos. O Salão da Paz Eterna cresceu com a dinastia até ter dezesseis câmaras.
    vi:
      title: Jongmyo có thêm điện thờ
      summary: Chính điện hết chỗ, triều đình vua Sejong xây xong Yeongnyeongjeon để rước bài vị các vị tổ xa đời. Điện Vĩnh Ninh được nối dài theo triều đại và nay có mười sáu gian thờ.
    th:
      title: ชงมโยมีศาลหลังที่สอง
      summary: เมื่อศาลหลักเต็ม ช่างของพระเจ้าเซจงจึงสร้างยองนยองจอนจนแล้วเสร็จเพื่อรับป้ายวิญญาณบรรพชนรุ่นไกล ศาลแห่งสันติสุขนิรันดร์นี้ต่อเติมไปตามอายุราชวงศ์จนมีสิบหกห้อง
    id:
      title: Balai kedua di Jongmyo
      summary: Karena kuil utama penuh, para tukang Raja Sejong merampungkan Yeongnyeongjeon untuk papan arwah leluhur terjauh. Balai Kedamaian Abadi ini diperluas seiring usia dinasti hingga memiliki enam belas bilik.
