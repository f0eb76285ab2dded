- id: 1660-annals-moved-to-jeongjoksan
  year: 1660
  calendar: gregorian
  lunarDate: { year: 1660, month: 11, day: 8 }
  placeIds: [tour-125534]
  source:
    dataset: annals
    reference: wra_10111008_002
  texts:
    ko:
      title: 실록을 정족산으로 옮기게 하다
      summary: 강화 정족산성의 공사가 끝났다는 보고에 현종이 실록을 성 안의 사고로 옮기라고 명했습니다. 전등사 승려들이 지킨 이 실록은 오늘날까지 전하며, 사고는 절 뒤편에 복원되어 있습니다.
    en:
      title: The Annals are sent to a mountain archive
      summary: Told that the fortress on Ganghwa's Jeongjoksan was ready, King Hyeonjong ordered the royal Annals moved inside. Guarded by the monks of Jeondeungsa Temple, that set survives today, and the archive has been rebuilt behind the temple.
    ja:
      title: 実録を鼎足山へ移すよう命じる
      summary: 江華の鼎足山城が整ったとの報告を受け、顕宗は実録を城内の史庫へ移すよう命じました。伝灯寺の僧が守ったこの実録は今に伝わり、史庫は寺の裏に復元されています。
    zh-Hans:
      title: 下令将实录移藏鼎足山
      summary: 得知江华鼎足山城完工，显宗下令把实录移入城内史库。这套由传灯寺僧人守护的实录留存至今，史库已在寺后复原。
    es:
      title: Los Anales van a un archivo de montaña
      summary: Lista la fortaleza del Jeongjoksan, en Ganghwa, el rey Hyeonjong ordenó llevar allí los Anales. Custodiada por los monjes del Templo Jeondeungsa, esa copia se conserva, y el archivo se ha reconstruido tras el templo.
    pt:
      title: Os Anais vão para um arquivo na montanha
      summary: Pronta a fortaleza do Jeongjoksan, em Ganghwa, o rei Hyeonjong mandou levar os Anais para lá. Guardada pelos monges do Templo Jeondeungsa, essa cópia sobrevive, e o arquivo foi reconstruído atrás do templo.
    vi:
      title: Dời Thực lục lên núi Jeongjoksan
      summary: Được tin thành Jeongjoksan ở Ganghwa hoàn tất, vua Hyeonjong lệnh dời Thực lục vào kho sử trong thành. Bộ sách do các sư Chùa Jeondeungsa canh giữ vẫn còn, và kho được dựng lại sau chùa.
    th:
      title: สั่งย้ายพงศาวดารขึ้นเขา
      summary: เมื่อทรงทราบว่าป้อมชองจกซันบนเกาะคังฮวาสร้างเสร็จ พระเจ้าฮยอนจงสั่งย้ายพงศาวดารเข้าไปเก็บ ชุดที่พระวัดชอนดึงซาเฝ้ารักษายังอยู่ถึงวันนี้ และหอเก็บได้รับการสร้างใหม่หลังวัด
    id:
      title: Babad dipindahkan ke arsip gunung
      summary: Begitu benteng Jeongjoksan di Ganghwa siap, Raja Hyeonjong memerintahkan Babad disimpan di dalamnya. Salinan yang dijaga biksu Kuil Jeondeungsa itu masih ada, dan arsipnya dibangun ulang di belakang kuil.
