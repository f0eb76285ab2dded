- id: 1970-cheonjeon-ri-discovered
  year: 1970
  calendar: gregorian
  placeIds: [tour-128191]
  source:
    dataset: web
    reference: https://www.yna.co.kr/view/AKR20130205175800057
  texts:
    ko:
      title: 천전리 암각화를 발견하다
      summary: 옛 절터를 찾던 동국대학교 조사단이 주민의 안내로 계곡을 오르다 무늬와 글자가 가득한 바위를 만났습니다. 울주 천전리의 이 바위는 한국 학계에 처음 보고된 암각화입니다.
    en:
      title: The Cheonjeon-ri carvings are discovered
      summary: Guided by a villager, a university team looking for a lost temple came upon a rock covered in patterns and writing. The Christmas Eve find in Ulju was the first petroglyph site reported to scholars in Korea.
    ja:
      title: 川前里の岩刻画を発見
      summary: 寺の跡を探していた大学の調査団が、住民の案内で文様と文字に覆われた岩に出会いました。クリスマスイブに蔚州で見つかったこの岩は、韓国で初めて学界に報告された岩刻画です。
    zh-Hans:
      title: 发现川前里岩刻
      summary: 一支寻找古寺遗址的大学调查队在村民带领下，遇见了刻满图案和文字的岩壁。这处平安夜当天在蔚州发现的遗迹，是韩国首次向学界报告的岩刻画。
    es:
      title: Descubren los grabados de Cheonjeon-ri
      summary: Guiado por un vecino, un equipo universitario que buscaba un templo perdido dio con una roca llena de figuras y escritura. Hallados en Ulju el día de Nochebuena, fueron los primeros petroglifos dados a conocer a la ciencia en Corea.
    pt:
      title: As gravuras de Cheonjeon-ri são descobertas
      summary: Guiada por um morador, uma equipe universitária que procurava um templo perdido achou uma rocha cheia de figuras e escrita. Encontrados em Ulju na véspera de Natal, foram os primeiros petróglifos relatados à ciência na Coreia.
    vi:
      title: Phát hiện bãi khắc Cheonjeon-ri
      summary: Được dân làng dẫn đường, đoàn khảo sát của một trường đại học đi tìm nền chùa cổ gặp vách đá kín hoa văn và chữ. Phát hiện ở Ulju ngay trước ngày Giáng sinh này là di tích khắc đá đầu tiên được báo cáo với giới học thuật Hàn Quốc.
    th:
      title: ค้นพบภาพสลักชอนจอนรี
      summary: คณะสำรวจมหาวิทยาลัยที่ตามหาวัดเก่าโดยมีชาวบ้านนำทางพบผาหินเต็มไปด้วยลวดลายและอักษร การค้นพบที่อุลจูในวันคริสต์มาสอีฟนี้นับเป็นแหล่งภาพสลักหินแห่งแรกที่รายงานต่อวงวิชาการเกาหลี
    id:
      title: Ukiran Cheonjeon-ri ditemukan
      summary: Dipandu warga, tim universitas yang mencari bekas kuil menemukan batu penuh pola dan tulisan. Temuan di Ulju sehari sebelum Natal itu adalah situs petroglif pertama yang dilaporkan kepada kalangan ilmiah di Korea.
