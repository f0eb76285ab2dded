- id: 1919-jeam-ri-massacre
  year: 1919
  calendar: gregorian
  placeIds: [tour-127017]
  source:
    dataset: wikidata
    reference: Q4859328
  texts:
    ko:
      title: 제암리 학살
      summary: 일본군이 만세 시위에 대한 보복으로 화성 제암리 주민들을 교회에 가두고 총을 쏜 뒤 불을 질러 스무 명 넘게 숨지게 했습니다. 선교사들이 이 일을 세계에 알렸고, 교회 자리에는 기념탑이 서 있습니다.
    en:
      title: The Jeam-ri massacre
      summary: In reprisal for independence demonstrations, Japanese soldiers shut villagers in the church at Jeam-ri, opened fire and burned it, killing more than twenty. Foreign missionaries reported it to the world, and a monument stands where the church was.
    ja:
      title: 堤岩里事件
      summary: 独立デモへの報復として、日本軍が堤岩里の住民を教会に閉じ込めて銃撃し、火を放って20人以上を殺害しました。宣教師たちがこれを世界に伝え、教会の跡には記念塔が立っています。
    zh-Hans:
      title: 堤岩里惨案
      summary: 日军为报复独立示威，把堤岩里村民关进教堂，开枪后纵火，杀害二十多人。外国传教士将此事公之于世，教堂原址如今立有纪念塔。
    es:
      title: La matanza de Jeam-ri
      summary: En represalia por las manifestaciones independentistas, soldados japoneses encerraron a vecinos en la iglesia de Jeam-ri, dispararon y la incendiaron, matando a más de veinte. Misioneros extranjeros lo contaron al mundo, y un monumento ocupa el lugar del templo.
    pt:
      title: O massacre de Jeam-ri
      summary: Em represália a atos pela independência, soldados japoneses trancaram moradores na igreja de Jeam-ri, atiraram e a incendiaram, matando mais de vinte. Missionários estrangeiros contaram o caso ao mundo, e um monumento ocupa o lugar da igreja.
    vi:
      title: Vụ thảm sát Jeam-ri
      summary: Để trả đũa các cuộc biểu tình đòi độc lập, lính Nhật nhốt dân làng Jeam-ri trong nhà thờ, xả súng rồi đốt, giết hơn hai mươi người. Các nhà truyền giáo đã báo tin ra thế giới, và một đài tưởng niệm đứng trên nền nhà thờ.
    th:
      title: การสังหารหมู่ที่เชอัมรี
      summary: เพื่อตอบโต้การชุมนุมเรียกร้องเอกราช ทหารญี่ปุ่นขังชาวบ้านไว้ในโบสถ์เชอัมรี แล้วยิงและเผา มีผู้เสียชีวิตกว่ายี่สิบคน มิชชันนารีต่างชาติรายงานเรื่องนี้ต่อโลก และมีอนุสาวรีย์ตั้งอยู่ตรงที่เคยเป็นโบสถ์
    id:
      title: Pembantaian Jeam-ri
      summary: Sebagai balasan atas unjuk rasa kemerdekaan, tentara Jepang mengurung warga di gereja Jeam-ri, menembaki, lalu membakarnya, menewaskan lebih dari dua puluh orang. Misionaris asing mengabarkannya ke dunia, dan sebuah tugu berdiri di bekas gereja itu.
