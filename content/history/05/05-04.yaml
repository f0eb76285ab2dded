- id: 1392-jeong-mong-ju-killed
  year: 1392
  calendar: gregorian
  lunarDate: { year: 1392, month: 4, day: 4 }
  placeIds: [tour-2732201]
  source:
    dataset: kowiki-article
    reference: 정몽주
  texts:
    ko:
      title: 선죽교의 정몽주
      summary: 고려를 끝까지 지키려던 재상 정몽주가 이방원이 보낸 자객에게 개성에서 살해되었고, 석 달 뒤 조선이 세워졌습니다. 일편단심의 상징이 된 그는 용인에 묻혀 있습니다.
    en:
      title: The killing of Jeong Mong-ju
      summary: Jeong Mong-ju, the last great minister loyal to Goryeo, was killed in Gaeseong by men sent by Yi Bang-won, and Joseon was founded three months later. Remembered as the model of an undivided heart, he is buried in Yongin.
    ja:
      title: 鄭夢周の暗殺
      summary: 高麗に最後まで忠義を尽くした宰相の鄭夢周が、李芳遠の放った刺客に開城で殺され、3か月後に朝鮮が建国されました。変わらぬ忠誠の象徴となった彼は、龍仁に葬られています。
    zh-Hans:
      title: 郑梦周遇害
      summary: 始终忠于高丽的宰相郑梦周在开城被李芳远派出的刺客杀害，三个月后朝鲜王朝建立。他成为一片丹心的象征，墓在龙仁。
    es:
      title: El asesinato de Jeong Mong-ju
      summary: Jeong Mong-ju, el último gran ministro fiel a Goryeo, fue asesinado en Gaeseong por hombres de Yi Bang-won, y tres meses después se fundó Joseon. Recordado como modelo de lealtad inquebrantable, está enterrado en Yongin.
    pt:
      title: O assassinato de Jeong Mong-ju
      summary: Jeong Mong-ju, o último grande ministro fiel a Goryeo, foi morto em Gaeseong por homens de Yi Bang-won, e três meses depois Joseon foi fundado. Lembrado como modelo de lealdade inabalável, está sepultado em Yongin.
    vi:
      title: Jeong Mong-ju bị sát hại
      summary: Jeong Mong-ju, đại thần cuối cùng trung thành với Goryeo, bị người của Yi Bang-won sát hại ở Gaeseong, và ba tháng sau Joseon ra đời. Được nhớ đến như biểu tượng của tấm lòng son, ông yên nghỉ ở Yongin.
    th:
      title: การสังหารชองมงจู
      summary: ชองมงจู เสนาบดีใหญ่คนสุดท้ายที่ภักดีต่อโครยอ ถูกคนของอีบังวอนสังหารในแคซอง และโชซอนก็ก่อตั้งขึ้นในสามเดือนต่อมา เขาเป็นแบบอย่างของความภักดีไม่เสื่อมคลาย และสุสานอยู่ที่ยงอิน
    id:
      title: Pembunuhan Jeong Mong-ju
      summary: Jeong Mong-ju, menteri besar terakhir yang setia kepada Goryeo, dibunuh di Gaeseong oleh suruhan Yi Bang-won, dan Joseon berdiri tiga bulan kemudian. Ia dikenang sebagai teladan kesetiaan teguh dan dimakamkan di Yongin.
- id: 2013-sungnyemun-reopens
  year: 2013
  calendar: gregorian
  placeIds: [tour-128162]
  source:
    dataset: tourapi
    reference: '128162'
  texts:
    ko:
      title: 숭례문, 다시 열리다
      summary: 화재로 문루를 잃은 지 5년여 만에 숭례문이 복구를 마치고 시민에게 돌아왔습니다. 불길을 견딘 옛 목재를 되도록 다시 썼고, 한 세기 전에 헐린 양옆의 성벽도 일부 되살렸습니다.
    en:
      title: Sungnyemun reopens
      summary: Five years after fire destroyed much of its gatehouse, the restored Sungnyemun was returned to the public. Carpenters reused as much of the surviving timber as they could, and masons rebuilt stretches of the flanking walls torn down a century earlier.
    ja:
      title: 崇礼門が再び公開
      summary: 火災で楼閣の多くを失ってから5年、崇礼門が復旧を終えて再び公開されました。焼け残った木材をできる限り再利用し、1世紀前に壊された両側の城壁も一部よみがえらせました。
    zh-Hans:
      title: 崇礼门重新开放
      summary: 门楼被火烧毁五年后，修复完成的崇礼门重新向公众开放。工匠尽量沿用幸存的旧木料，还恢复了一个世纪前被拆除的两侧部分城墙。
    es:
      title: Sungnyemun vuelve a abrir
      summary: Cinco años después de que el fuego destruyera buena parte de su pabellón, Sungnyemun volvió a abrirse, ya restaurada. Se reutilizó toda la madera posible y se rehicieron tramos de las murallas laterales derribadas un siglo antes.
    pt:
      title: Sungnyemun reabre
      summary: Cinco anos depois de o fogo destruir boa parte de seu pavilhão, Sungnyemun foi devolvido ao público, restaurado. Reaproveitou-se toda a madeira possível e refizeram-se trechos das muralhas laterais derrubadas um século antes.
    vi:
      title: Sungnyemun mở cửa trở lại
      summary: Năm năm sau khi lửa thiêu phần lớn vọng lâu, Sungnyemun được phục dựng và mở lại cho công chúng. Thợ tận dụng tối đa gỗ cũ còn sót và xây lại một phần tường thành hai bên bị phá từ một thế kỷ trước.
    th:
      title: ซุงนเยมุนเปิดอีกครั้ง
      summary: ห้าปีหลังไฟทำลายหอประตูไปมาก ซุงนเยมุนที่บูรณะแล้วก็กลับมาเปิดให้ประชาชน ช่างไม้นำไม้เดิมที่เหลือมาใช้ให้มากที่สุด และสร้างกำแพงสองข้างที่ถูกรื้อเมื่อศตวรรษก่อนขึ้นใหม่บางส่วน
    id:
      title: Sungnyemun dibuka kembali
      summary: Lima tahun setelah api menghancurkan sebagian besar bangunan atasnya, Sungnyemun yang telah dipugar dibuka kembali. Kayu yang selamat dipakai ulang sebanyak mungkin, dan sebagian tembok di kedua sisinya yang dirobohkan seabad sebelumnya dibangun lagi.
