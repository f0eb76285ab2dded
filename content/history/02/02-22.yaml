- id: 1898-daewongun-dies
  year: 1898
  calendar: gregorian
  placeIds: [tour-127454]
  source:
    dataset: annals
    reference: wza_13502022_003
  texts:
    ko:
      title: 흥선대원군 별세
      summary: 어린 아들 고종을 대신해 10년 동안 나라를 다스리며 경복궁을 다시 짓고 서양과의 통상을 거부한 흥선대원군이 세상을 떠났습니다. 그가 손님을 맞고 국정을 논하던 사랑채 노안당이 운현궁에 남아 있습니다.
    en:
      title: The Daewongun dies
      summary: The Heungseon Daewongun, who ruled for ten years on behalf of his son Gojong, rebuilding Gyeongbokgung and refusing trade with the West, died. Noandang, the hall where he received visitors and settled affairs of state, survives at Unhyeongung.
    ja:
      title: 興宣大院君が死去
      summary: 息子の高宗に代わって10年間国を治め、景福宮を再建し、西洋との通商を拒んだ興宣大院君が亡くなりました。客を迎え国政を論じた老安堂が、雲峴宮に残っています。
    zh-Hans:
      title: 兴宣大院君去世
      summary: 代儿子高宗执政十年、重建景福宫并拒绝与西方通商的兴宣大院君去世。他接待宾客、商议国政的老安堂，至今保存在云岘宫。
    es:
      title: Muere el Daewongun
      summary: Murió el Heungseon Daewongun, que gobernó diez años en nombre de su hijo Gojong, reconstruyó Gyeongbokgung y rechazó el comercio con Occidente. En Unhyeongung se conserva Noandang, la sala donde recibía visitas y despachaba asuntos de Estado.
    pt:
      title: Morre o Daewongun
      summary: Morreu o Heungseon Daewongun, que governou por dez anos em nome do filho Gojong, reconstruiu Gyeongbokgung e recusou o comércio com o Ocidente. Em Unhyeongung ainda existe Noandang, o salão onde recebia visitas e decidia assuntos de Estado.
    vi:
      title: Đại viện quân Heungseon qua đời
      summary: Đại viện quân Heungseon, người thay con là vua Gojong trị nước mười năm, xây lại Gyeongbokgung và từ chối thông thương với phương Tây, qua đời. Noandang, nơi ông tiếp khách và bàn quốc sự, vẫn còn trong Unhyeongung.
    th:
      title: แทวอนกุนถึงแก่อสัญกรรม
      summary: ฮึงซอนแทวอนกุน ผู้ปกครองแทนพระเจ้าโคจงโอรสของตนนานสิบปี สร้างคยองบกกุงขึ้นใหม่และไม่ยอมค้ากับตะวันตก ถึงแก่อสัญกรรม เรือนโนอันดังที่เขาใช้รับแขกและหารือราชการยังคงอยู่ในวังอุนฮยอนกุง
    id:
      title: Daewongun wafat
      summary: Heungseon Daewongun, yang memerintah sepuluh tahun atas nama putranya, Gojong, membangun ulang Gyeongbokgung, dan menolak berdagang dengan Barat, wafat. Noandang, balai tempatnya menerima tamu dan membahas urusan negara, masih berdiri di Unhyeongung.
